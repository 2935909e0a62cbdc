import Ellipsis from "lucide-react-native/icons/ellipsis";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { Divider } from "../../../components/base/Divider";
import { Icon } from "../../../components/base/Icon";
import { IconButton } from "../../../components/base/IconButton";
import { ListHeading } from "../../../components/base/ListHeading";
import { ListRow } from "../../../components/base/ListRow";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { VenuePhoto } from "../../../components/brand/VenuePhoto";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useFriendships } from "../../../state/friends/useFriendships";
import { useVisitFeed } from "../../../state/friends/useVisitFeed";
import { formatRelativeDate, joinDetails } from "../../../utils/textFormats";
import { ColleagueHeader } from "./ColleagueHeader";
import { ColleagueOptionsSheet } from "./ColleagueOptionsSheet";
import { ColleagueRequestControls } from "./ColleagueRequestControls";

/** Another member's page: the friendship's status, and a friend's visits. */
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
        emptyState={<NoVisitsCard isFriend={isFriend} />}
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

function NoVisitsCard({ isFriend }) {
  return (
    <ContentCard variant="muted" alignItems="center" gap={8} padding={20}>
      <Icon icon={isFriend ? MapPin : Lock} size={24} />
      <AppText align="center">
        {isFriend
          ? "No visits to show. They appear here while your friend shares them."
          : "Become friends to see where they've been."}
      </AppText>
    </ContentCard>
  );
}
