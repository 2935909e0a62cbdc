import { MemberProfileScreen } from "../../screens/account/MemberProfileScreen";

export const ACCOUNT_STACK = { Profile: { component: MemberProfileScreen } };
