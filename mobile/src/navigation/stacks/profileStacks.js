import { ChangeEmailCodeScreen } from "../../screens/account/editing/ChangeEmailCodeScreen";
import { ChangeEmailScreen } from "../../screens/account/editing/ChangeEmailScreen";
import { EditProfileScreen } from "../../screens/account/editing/EditProfileScreen";
import { ProfileChangesScreen } from "../../screens/reviewer/profileChanges/ProfileChangesScreen";

export const EDIT_PROFILE_STACK = {
  EditProfile: { component: EditProfileScreen },
  ChangeEmail: { component: ChangeEmailScreen },
  ChangeEmailCode: { component: ChangeEmailCodeScreen }
};

export const PROFILE_REVIEW_STACK = { ProfileChanges: { component: ProfileChangesScreen } };
