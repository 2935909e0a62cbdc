import { XStack, YStack } from "@tamagui/stacks";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { AppText } from "../../components/base/AppText";
import { Avatar } from "../../components/base/Avatar";
import { ContentCard } from "../../components/base/ContentCard";
import { Icon } from "../../components/base/Icon";

const PHOTO_PROPS = { size: 104, borderRadius: "panel" };

/** What `change` replaces on the card: the photo, the name or both. */
export function ProfileComparison({ change }) {
  const { currentFullName, currentPhotoUrl, fullName, photoUrl } = change;

  return (
    <YStack gap={12}>
      {Boolean(photoUrl) && (
        <XStack
          accessible
          role="img"
          aria-label="The photo on the card, beside the new one"
          alignItems="center"
          gap={8}
        >
          <Avatar fullName={currentFullName} photoUrl={currentPhotoUrl} {...PHOTO_PROPS} />
          <Icon icon={ArrowRight} color="foregroundMuted" />
          <Avatar fullName={fullName ?? currentFullName} photoUrl={photoUrl} {...PHOTO_PROPS} />
        </XStack>
      )}
      <XStack alignItems="center" gap={12}>
        {!photoUrl && <Avatar fullName={currentFullName} photoUrl={currentPhotoUrl} />}
        <LabelledName label={fullName ? "On the card" : "New photo"} fullName={currentFullName} />
      </XStack>
      {Boolean(fullName) && (
        <ContentCard
          variant="muted"
          paddingHorizontal={12}
          paddingVertical={8}
          borderRadius="input"
        >
          <LabelledName label="New name" fullName={fullName} />
        </ContentCard>
      )}
    </YStack>
  );
}

function LabelledName({ label, fullName }) {
  return (
    <YStack accessible flexShrink={1}>
      <AppText variant="caption" color="foregroundMuted">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{fullName}</AppText>
    </YStack>
  );
}
