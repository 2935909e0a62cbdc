import { View } from "react-native";
import { Avatar } from "../../../components/base/Avatar";
import { useCardPhotoUri } from "../../../state/useCardPhotoUri";

/** The signed-in member's photo, from the copy on the phone. Other props go to Avatar. */
export function CardPhoto({ member, ...avatarProps }) {
  const photoUri = useCardPhotoUri(member.photoUrl);
  return (
    <View accessible role="img" aria-label={`Photo of ${member.fullName}`}>
      <Avatar fullName={member.fullName} photoUrl={photoUri} {...avatarProps} />
    </View>
  );
}
