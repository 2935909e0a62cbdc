import { DELETED_DATA, RETAINED_DATA } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ActionButton } from "../../components/base/ActionButton";
import { AlertBanner } from "../../components/base/AlertBanner";
import { AppText } from "../../components/base/AppText";
import { ConfirmSheet } from "../../components/base/ConfirmSheet";
import { ContentCard } from "../../components/base/ContentCard";
import { ContentSection } from "../../components/base/ContentSection";
import { Icon } from "../../components/base/Icon";
import { RowGroup } from "../../components/base/RowGroup";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { useAccountDeletion } from "../../state/privacy/useAccountDeletion";
import { useAccount } from "../../state/session/SessionProvider";
import { DownloadDataRow } from "./DownloadDataRow";

export function DeleteDataScreen({ navigation }) {
  const { access } = useAccount();
  const deletion = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation() {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <ScreenLayout
      title="Delete my data"
      onBack={navigation.goBack}
      footer={
        <ActionButton
          label="Delete my data"
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <AppText>
        Your account closes at once, and your data is normally gone within minutes. You can start
        afresh with the same address later.
      </AppText>
      {access.venueIds.length > 0 && (
        <AlertBanner
          tone="warning"
          message="If you're a venue's last staff member, the venue is deactivated. Invite a colleague first to keep it open."
        />
      )}
      <ContentSection title="What is deleted">
        <ContentCard>
          {DELETED_DATA.map((text) => (
            <XStack key={text} gap={10} alignItems="center">
              <Icon icon={X} size={18} color="onDanger" />
              <AppText flex={1}>{text}</AppText>
            </XStack>
          ))}
        </ContentCard>
      </ContentSection>
      <ContentSection title="What stays">
        <AppText color="foregroundMuted">{RETAINED_DATA}</AppText>
      </ContentSection>
      <RowGroup>
        <DownloadDataRow />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete everything?"
        message="This can't be undone. Discounts that are still waiting for signal won't be recorded."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={closeConfirmation}
      />
    </ScreenLayout>
  );
}
