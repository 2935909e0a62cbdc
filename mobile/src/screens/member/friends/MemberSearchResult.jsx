import { YStack } from "@tamagui/stacks";
import Clock from "lucide-react-native/icons/clock";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { ActionButton } from "../../../components/base/ActionButton";
import { StatusTag } from "../../../components/base/StatusTag";
import { PersonActionRow } from "../../../components/members/PersonActionRow";
import { getJobLabel } from "../../../utils/getJobLabel";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";
import { joinDetails } from "../../../utils/textFormats";
import { useFriendRequestControls } from "./useFriendRequestControls";
import { useOpenMember } from "./useOpenMember";

/** A member and the friendship's status. `friendship` is undefined when there is none. */
export function MemberSearchResult({ member, friendship }) {
  const openMember = useOpenMember();
  const controls = useFriendRequestControls(member, friendship);

  return (
    <YStack paddingBottom={controls.hasFailed ? 12 : 0}>
      <PersonActionRow
        person={member}
        subtitle={joinDetails(getJobLabel(member), preventLineBreaks(member.memberNumber))}
        action={
          <RelationControl member={member} relation={friendship?.relation} controls={controls} />
        }
        onPress={() => openMember(member)}
      />
      {controls.feedback}
    </YStack>
  );
}

function RelationControl({ member: { fullName }, relation, controls }) {
  if (relation === "friend") return <StatusTag tone="success" label="Friends" alignSelf="center" />;
  if (relation === "outgoing")
    return <StatusTag icon={Clock} label="Requested" alignSelf="center" />;
  if (relation === "incoming") {
    return (
      <ActionButton
        label="Accept"
        aria-label={`Accept ${fullName}`}
        isCompact
        {...controls.getButtonProps("accept")}
      />
    );
  }
  return (
    <ActionButton
      label="Add"
      aria-label={`Add ${fullName}`}
      icon={UserRoundPlus}
      isCompact
      {...controls.getButtonProps("send")}
    />
  );
}
