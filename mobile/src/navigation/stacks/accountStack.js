import { DeleteDataScreen } from "../../screens/account/DeleteDataScreen";
import { MemberProfileScreen } from "../../screens/account/MemberProfileScreen";

export const ACCOUNT_STACK = {
  Profile: { component: MemberProfileScreen },
  DeleteData: { component: DeleteDataScreen }
};
