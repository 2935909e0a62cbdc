import { YStack } from "@tamagui/stacks";
import Clock from "lucide-react-native/icons/clock";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { AppText } from "../../../components/base/AppText";
import { Avatar } from "../../../components/base/Avatar";
import { ContentCard } from "../../../components/base/ContentCard";
import { Divider } from "../../../components/base/Divider";
import { IconButton } from "../../../components/base/IconButton";
import { ListHeading } from "../../../components/base/ListHeading";
import { ListRow } from "../../../components/base/ListRow";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { StatusTag } from "../../../components/base/StatusTag";
import { VenuePhoto } from "../../../components/brand/VenuePhoto";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useFriendships } from "../../../state/friends/useFriendships";
import { useVisitFeed } from "../../../state/friends/useVisitFeed";
import { getJobLabel } from "../../../utils/getJobLabel";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";
import { formatRelativeDate, joinDetails } from "../../../utils/textFormats";
import { ColleagueOptionsSheet } from "./ColleagueOptionsSheet";
import { ColleagueRequestControls } from "./ColleagueRequestControls";

const MAX_TITLE_NAME_LENGTH = 28;
const RELATION_TAGS = {
  friend: { tone: "success", label: "Friends" },
  outgoing: { icon: Clock, label: "Requested" },
  incoming: { tone: "highlight", label: "Wants to add you" }
};

/** Another member's page: where things stand, and a friend's visits. */
export function ColleagueScreen({ navigation, route }) {
  const { member } = route.params;
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const now = useCurrentTime();
  const visits = useVisitFeed(member.memberNumber);
  const { data: friendships } = useFriendships();
  const friendship = friendships?.find(({ memberNumber }) => memberNumber === member.memberNumber);
  const isFriend = friendship?.relation === "friend";

  function renderVisit({ item: { venue, date } }) {
    return (
      <ListRow
        title={venue.name}
        subtitle={joinDetails(formatRelativeDate(date, now), venue.neighbourhood)}
        leading={
          <VenuePhoto venue={venue} isThumbnail width={48} height={48} borderRadius="input" />
        }
        onPress={() => navigation.navigate("VenueDetail", { venueId: venue.id })}
      />
    );
  }

  return (
    <ScreenLayout
      onBack={navigation.goBack}
      headerTrailing={
        <IconButton icon={Ellipsis} label="More options" onPress={() => setAreOptionsOpen(true)} />
      }
      isScrollable={false}
      footer={
        friendships &&
        !isFriend && <ColleagueRequestControls member={member} friendship={friendship} />
      }
    >
      <QueryList
        query={visits}
        header={
          <>
            <ColleagueHeader member={member} relation={friendship?.relation} />
            {isFriend && <ListHeading title="Recent visits" />}
          </>
        }
        emptyState={
          <ContentCard variant="muted">
            <AppText align="center">
              {isFriend ? "No visits to show." : "Become friends to see where they've been."}
            </AppText>
          </ContentCard>
        }
        renderItem={renderVisit}
        ItemSeparatorComponent={Divider}
      />
      {areOptionsOpen && (
        <ColleagueOptionsSheet
          member={member}
          friendship={friendship}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

function ColleagueHeader({ member, relation }) {
  return (
    <YStack alignItems="center" gap={4} paddingBottom={8}>
      <Avatar fullName={member.fullName} photoUrl={member.photoUrl} size={108} marginBottom={8} />
      <AppText
        role="heading"
        variant={member.fullName.length > MAX_TITLE_NAME_LENGTH ? "heading" : "title"}
        align="center"
        style={{ alignSelf: "stretch" }}
      >
        {member.fullName}
      </AppText>
      <AppText color="foregroundMuted" align="center" isTabular>
        {joinDetails(getJobLabel(member), preventLineBreaks(member.memberNumber))}
      </AppText>
      {relation && <StatusTag {...RELATION_TAGS[relation]} alignSelf="center" marginTop={6} />}
    </YStack>
  );
}
