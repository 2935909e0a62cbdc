import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens the screen of any record that holds a member's public profile. */
export function useOpenMember() {
  const navigation = useNavigation();
  return ({ memberNumber, fullName, jobRole, photoUrl }) =>
    navigation.navigate("Colleague", { member: { memberNumber, fullName, jobRole, photoUrl } });
}
