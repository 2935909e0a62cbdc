import { useNavigation } from "@react-navigation/native";
import UserRound from "lucide-react-native/icons/user-round";
import { Avatar } from "../../components/base/Avatar";
import { IconButton } from "../../components/base/IconButton";
import { PressableArea } from "../../components/base/PressableArea";
import { useOwnMember } from "../../state/useOwnMember";

/** The avatar in a tab's header, which opens Profile. */
export function ProfileButton() {
  const navigation = useNavigation();
  const { data: member } = useOwnMember();
  const openProfile = () => navigation.navigate("Profile");

  if (!member) return <IconButton icon={UserRound} label="Profile" onPress={openProfile} />;
  return (
    <PressableArea aria-label="Profile" onPress={openProfile}>
      <Avatar fullName={member.fullName} photoUrl={member.photoUrl} />
    </PressableArea>
  );
}
