import { XStack, YStack } from "@tamagui/stacks";
import PartyPopper from "lucide-react-native/icons/party-popper";
import X from "lucide-react-native/icons/x";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { IconButton } from "../../../components/base/IconButton";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { useCardWelcome } from "../../../state/useCardWelcome";

export function CardWelcome({ member }) {
  const { isVisible, dismissWelcome } = useCardWelcome(member);
  const isNarrow = useIsNarrowLayout();
  if (!isVisible) return null;

  return (
    <XStack
      alignItems="center"
      gap={12}
      paddingLeft={16}
      paddingRight={4}
      borderRadius="panel"
      backgroundColor="highlight"
    >
      {!isNarrow && <Icon icon={PartyPopper} size={24} color="onBright" />}
      <YStack flex={1} paddingVertical={12}>
        <AppText variant="subhead" color="onBright">
          Welcome to the club
        </AppText>
        <AppText variant="caption" color="onBright">
          Pick a live offer and hand your phone to the staff. It works without signal too.
        </AppText>
      </YStack>
      <IconButton
        icon={X}
        label="Close the welcome"
        variant="bare"
        color="onBright"
        onPress={dismissWelcome}
      />
    </XStack>
  );
}
