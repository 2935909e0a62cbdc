import { useNavigation } from "@react-navigation/native";

/**
 * Returns a function that closes this screen while it is on top. A call can finish after the user
 * has left, and a plain goBack would then close whichever screen is open.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
