import { useNavigation } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { toast } from "@tamagui/toast";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { useState } from "react";
import { AppText } from "../../../components/base/AppText";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { ConfirmActions } from "../../../components/base/ConfirmSheet";
import { ListRow } from "../../../components/base/ListRow";
import { useBlockMember } from "../../../state/friends/useBlocks";
import { useCallable } from "../../../state/queries/useCallable";
import { getFirstName } from "../../../utils/getFirstName";
import { useCloseScreen } from "../../shared/useCloseScreen";

/**
 * Remove, block and report. It shows while it is mounted. A confirmation replaces the options in
 * the same sheet, because iOS cannot dismiss two stacked modals at once.
 */
export function ColleagueOptionsSheet({ member, friendship, onClose }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [selectedAction, setSelectedAction] = useState(null);
  const firstName = getFirstName(member.fullName);
  const removal = useCallable("removeFriend", {
    onSuccess() {
      onClose();
      toast(`${firstName} is no longer your friend`);
    }
  });
  const blocking = useBlockMember(() => {
    onClose();
    toast(`${firstName} is blocked`);
    closeScreen();
  });

  function openReport() {
    onClose();
    navigation.navigate("ReportMember", { member });
  }

  const confirmations = {
    remove: {
      title: `Remove ${firstName}?`,
      message: "You stop seeing each other's visits straight away. They aren't told.",
      confirmLabel: "Yes, remove",
      mutation: removal,
      input: { friendshipId: friendship?.id }
    },
    block: {
      title: `Block ${firstName}?`,
      message:
        "Any friendship ends, and you can't find each other in search or send requests. Your guest lists leave them out, though they can still see you on theirs. They aren't told.",
      confirmLabel: "Yes, block",
      mutation: blocking,
      input: { memberNumber: member.memberNumber }
    }
  };

  if (selectedAction) {
    const { title, message, confirmLabel, mutation, input } = confirmations[selectedAction];
    return (
      <BottomSheet
        isOpen
        title={title}
        onClose={onClose}
        footer={
          <ConfirmActions
            confirmLabel={confirmLabel}
            isLoading={mutation.isPending}
            error={mutation.error}
            onConfirm={() => mutation.mutate(input)}
            onCancel={onClose}
          />
        }
      >
        <AppText color="foregroundMuted">{message}</AppText>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet isOpen title={member.fullName} onClose={onClose}>
      <YStack>
        {friendship?.relation === "friend" && (
          <ListRow
            icon={UserRoundMinus}
            title="Remove friend"
            onPress={() => setSelectedAction("remove")}
          />
        )}
        <ListRow icon={Flag} title="Report to the club" onPress={openReport} />
        <ListRow
          icon={Ban}
          title="Block"
          isDestructive
          onPress={() => setSelectedAction("block")}
        />
      </YStack>
    </BottomSheet>
  );
}
