import { toast } from "@tamagui/toast";
import { useCallable } from "../queries/useCallable";
import { useSession } from "../session/SessionProvider";

export function useAccountDeletion() {
  const discardQueueAndSignOut = useSession((session) => session.discardQueueAndSignOut);

  return useCallable("requestDeletion", {
    async onSuccess() {
      await discardQueueAndSignOut();
      toast("Your account is closed, and your data is being deleted.");
    }
  });
}
