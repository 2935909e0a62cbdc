import { YStack } from "@tamagui/stacks";
import Clock from "lucide-react-native/icons/clock";
import { AppText } from "../../../components/base/AppText";
import { Avatar } from "../../../components/base/Avatar";
import { StatusTag } from "../../../components/base/StatusTag";
import { getJobLabel } from "../../../utils/getJobLabel";
import { hasLongName } from "../../../utils/hasLongName";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";
import { joinDetails } from "../../../utils/textFormats";

const RELATION_TAGS = {
  friend: { tone: "success", label: "Friends" },
  outgoing: { icon: Clock, label: "Requested" },
  incoming: { tone: "highlight", label: "Wants to add you" }
};

export function ColleagueHeader({ member, relation }) {
  return (
    <YStack alignItems="center" gap={4} paddingBottom={8}>
      <Avatar fullName={member.fullName} photoUrl={member.photoUrl} size={108} marginBottom={8} />
      <AppText
        role="heading"
        variant={hasLongName(member) ? "heading" : "title"}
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
