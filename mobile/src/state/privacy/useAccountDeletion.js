import { toast } from "@tamagui/toast";
import { useCallable } from "../queries/useCallable";
import { useSession } from "../session/SessionProvider";

export function useAccountDeletion() {
  const signOutDeletedAccount = useSession((session) => session.signOutDeletedAccount);

  return useCallable("requestDeletion", {
    async onSuccess() {
      await signOutDeletedAccount();
      toast("Your account is closed, and your data is being deleted.");
    }
  });
}
