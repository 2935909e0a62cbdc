import { useNavigation } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { ConfirmLayout } from "./ConfirmLayout";
import { useConfirmMetrics } from "./useConfirmMetrics";

/** The card with `notice` where the keypad would be. */
export function BlockedView({ notice, ...layoutProps }) {
  const navigation = useNavigation();
  const { isCompact } = useConfirmMetrics();
  useAnnouncement(notice.title);

  return (
    <ConfirmLayout
      {...layoutProps}
      footer={
        <ActionButton
          label="Back to offers"
          onPress={() => navigation.popTo("MemberTabs", { screen: "Offers" })}
        />
      }
    >
      <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={8} paddingVertical={8}>
        <YStack
          padding={isCompact ? 14 : 24}
          marginBottom={4}
          borderRadius="round"
          backgroundColor="surface"
        >
          <Icon icon={notice.icon} size={isCompact ? 28 : 40} color="highlight" />
        </YStack>
        <AppText role="heading" variant={isCompact ? "heading" : "title"} align="center">
          {notice.title}
        </AppText>
        <AppText color="foregroundMuted" align="center" style={{ maxWidth: 300 }}>
          {notice.message}
        </AppText>
      </YStack>
    </ConfirmLayout>
  );
}
