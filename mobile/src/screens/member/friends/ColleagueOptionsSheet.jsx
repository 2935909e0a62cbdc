import { useNavigation } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { toast } from "@tamagui/toast";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { useState } from "react";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { ConfirmSheet } from "../../../components/base/ConfirmSheet";
import { ListRow } from "../../../components/base/ListRow";
import { useBlockMember } from "../../../state/friends/useBlocks";
import { useCallable } from "../../../state/queries/useCallable";
import { getFirstName } from "../../../utils/getFirstName";

/** Remove, block and report. It shows while it is mounted. */
export function ColleagueOptionsSheet({ member, friendship, onClose }) {
  const navigation = useNavigation();
  const [confirmation, setConfirmation] = useState(null);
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
    navigation.goBack();
  });

  function openReport() {
    onClose();
    navigation.navigate("ReportMember", { member });
  }

  return (
    <BottomSheet isOpen title={member.fullName} onClose={onClose}>
      <YStack>
        {friendship?.relation === "friend" && (
          <ListRow
            icon={UserRoundMinus}
            title="Remove friend"
            onPress={() => setConfirmation("remove")}
          />
        )}
        <ListRow icon={Flag} title="Report to the club" onPress={openReport} />
        <ListRow icon={Ban} title="Block" isDestructive onPress={() => setConfirmation("block")} />
      </YStack>
      <ConfirmSheet
        isOpen={confirmation === "remove"}
        title={`Remove ${firstName}?`}
        message="You stop seeing each other's visits straight away. They aren't told."
        confirmLabel="Yes, remove"
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate({ friendshipId: friendship?.id })}
        onClose={() => setConfirmation(null)}
      />
      <ConfirmSheet
        isOpen={confirmation === "block"}
        title={`Block ${firstName}?`}
        message="Any friendship ends, and you can't find each other in search or send requests. Your guest lists leave them out, though they can still see you on theirs. They aren't told."
        confirmLabel="Yes, block"
        isLoading={blocking.isPending}
        error={blocking.error}
        onConfirm={() => blocking.mutate({ memberNumber: member.memberNumber })}
        onClose={() => setConfirmation(null)}
      />
    </BottomSheet>
  );
}
