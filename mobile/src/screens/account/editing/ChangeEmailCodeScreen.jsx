import { toast } from "@tamagui/toast";
import { useEmailChange } from "../../../state/auth/useEmailChange";
import { CodeEntryLayout } from "../../shared/codes/CodeEntryLayout";

export function ChangeEmailCodeScreen({ navigation }) {
  const emailChange = useEmailChange();

  function handleVerified() {
    toast("Your e-mail is changed");
    navigation.popTo("Profile");
  }

  return (
    <CodeEntryLayout actionLabel="Change my e-mail" onVerified={handleVerified} {...emailChange} />
  );
}
