import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

/**
 * Holds back any way of leaving the screen while `hasUnsavedChanges`. Spread `sheetProps` on a
 * DiscardChangesSheet, and call `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    sheetProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }
    }
  };
}
