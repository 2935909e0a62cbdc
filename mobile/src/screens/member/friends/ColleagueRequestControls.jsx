import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { ActionButton } from "../../../components/base/ActionButton";
import { RequestAnswerButtons } from "./RequestAnswerButtons";
import { useFriendRequestControls } from "./useFriendRequestControls";

/** The main action for a member who is not a friend yet. */
export function ColleagueRequestControls({ member, friendship }) {
  const controls = useFriendRequestControls(member, friendship);

  return (
    <>
      {controls.feedback}
      {!friendship && (
        <ActionButton
          label="Add friend"
          icon={UserRoundPlus}
          {...controls.getButtonProps("send")}
        />
      )}
      {friendship?.relation === "outgoing" && (
        <ActionButton
          label="Withdraw request"
          variant="secondary"
          {...controls.getButtonProps("withdraw")}
        />
      )}
      {friendship?.relation === "incoming" && (
        <RequestAnswerButtons fullName={member.fullName} controls={controls} />
      )}
    </>
  );
}
