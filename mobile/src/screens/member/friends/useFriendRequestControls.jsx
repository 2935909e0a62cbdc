import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { useFriendRequestAction } from "../../../state/friends/useFriendRequestAction";
import { useOwnMember } from "../../../state/useOwnMember";
import { SharingNoticeSheet } from "./SharingNoticeSheet";

const ACTIONS_THAT_ADD_A_FRIEND = ["send", "accept"];
const RESULT_ANNOUNCEMENTS = {
  send: "Request sent",
  withdraw: "Request withdrawn",
  accept: "You are now friends",
  decline: "Request declined"
};

/**
 * Returns `getButtonProps(action)` for send, withdraw, accept and decline, `hasFailed`, and
 * `feedback`: the element with the last failure and the sharing notice that precedes a member's
 * first friend.
 */
export function useFriendRequestControls(member, friendship) {
  const { data: ownMember } = useOwnMember();
  const [deferredAction, setDeferredAction] = useState(null);
  const request = useFriendRequestAction({
    memberNumber: member.memberNumber,
    friendshipId: friendship?.id,
    onSuccess: (action) => AccessibilityInfo.announceForAccessibility(RESULT_ANNOUNCEMENTS[action])
  });

  function startAction(action) {
    if (request.isPending) return;
    const needsNotice =
      ACTIONS_THAT_ADD_A_FRIEND.includes(action) && !ownMember?.hasChosenVisitSharing;
    if (needsNotice) setDeferredAction(action);
    else request.mutate(action);
  }

  function runDeferredAction() {
    setDeferredAction(null);
    request.mutate(deferredAction);
  }

  return {
    getButtonProps: (action) => ({
      isLoading: request.isPending && request.variables === action,
      onPress: () => startAction(action)
    }),
    hasFailed: request.isError,
    feedback: (
      <>
        <FailureBanner error={request.error} />
        {deferredAction && ownMember && (
          <SharingNoticeSheet
            isSharing={ownMember.shareVisits}
            onContinue={runDeferredAction}
            onClose={() => setDeferredAction(null)}
          />
        )}
      </>
    )
  };
}
