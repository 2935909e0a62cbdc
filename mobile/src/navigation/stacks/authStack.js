import { SignInCodeScreen } from "../../screens/auth/SignInCodeScreen";

export const AUTH_STACK = { SignInCode: { component: SignInCodeScreen } };
