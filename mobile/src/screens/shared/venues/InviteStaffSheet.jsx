import { inviteStaffSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import * as v from "valibot";
import { useCallable } from "../../../state/queries/useCallable";
import { EmailSheet } from "../EmailSheet";

const emailFormSchema = v.pick(inviteStaffSchema, ["email"]);

export function InviteStaffSheet({ venueId, ...sheetProps }) {
  const invitation = useCallable("inviteStaff", { onSuccess: () => void toast("Invitation sent") });

  return (
    <EmailSheet
      title="Invite a colleague"
      message="They sign in with this address and get the dashboard straight away."
      schema={emailFormSchema}
      submitLabel="Send invitation"
      onSubmit={({ email }) => invitation.mutateAsync({ venueId, email })}
      {...sheetProps}
    />
  );
}
