import { YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { ActivityIndicator } from "react-native";
import { ActionButton } from "../../components/base/ActionButton";
import { AppText } from "../../components/base/AppText";
import { Icon } from "../../components/base/Icon";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { Wordmark } from "../../components/brand/Wordmark";
import { useSession } from "../../state/session/SessionProvider";
import { useIsOnline } from "../../state/useIsOnline";
import { usePalette } from "../../theme/usePalette";

export function SigningInScreen() {
  const signOut = useSession((session) => session.signOut);
  const isOnline = useIsOnline();
  const palette = usePalette();

  return (
    <ScreenLayout>
      <YStack flex={1} alignItems="center" justifyContent="center" gap={16}>
        <Wordmark size={40} />
        {isOnline ? (
          <ActivityIndicator color={palette.primary} />
        ) : (
          <Icon icon={CloudOff} color="foregroundMuted" />
        )}
        <AppText color="foregroundMuted" align="center" style={{ maxWidth: 300 }}>
          {isOnline
            ? "Signing you in…"
            : "You're offline. We'll sign you in as soon as you have signal."}
        </AppText>
      </YStack>
      <ActionButton label="Cancel" variant="text" onPress={signOut} />
    </ScreenLayout>
  );
}
