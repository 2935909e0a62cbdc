import { toast } from "@tamagui/toast";
import { ConfirmSheet } from "../../../components/base/ConfirmSheet";
import { useCallable } from "../../../state/queries/useCallable";
import { useAccount } from "../../../state/session/SessionProvider";

export function RemoveStaffSheet({ staffMember, onClose }) {
  const { venueId, userId: staffUserId, email } = staffMember;
  const isSelf = useAccount().userId === staffUserId;
  const removeStaff = useCallable("removeStaff", {
    onSuccess() {
      toast(isSelf ? "You have left the venue" : "Removed from the staff");
      onClose();
    }
  });

  return (
    <ConfirmSheet
      isOpen
      title={isSelf ? "Leave this venue?" : "Remove this colleague?"}
      message={
        isSelf
          ? "You lose its dashboard at once. A colleague can invite you again."
          : `${email} loses the dashboard at once. The PIN stays the same until it is reset.`
      }
      confirmLabel={isSelf ? "Leave" : "Remove"}
      isLoading={removeStaff.isPending}
      error={removeStaff.error}
      onConfirm={() => removeStaff.mutate({ venueId, staffUserId })}
      onClose={onClose}
    />
  );
}
