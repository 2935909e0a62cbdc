import { useSignIn } from "../../state/auth/useSignIn";
import { CodeEntryLayout } from "../shared/codes/CodeEntryLayout";

export function SignInCodeScreen() {
  return <CodeEntryLayout actionLabel="Sign in" {...useSignIn()} />;
}
