import { XStack, YStack } from "@tamagui/stacks";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { AppText } from "../../components/base/AppText";
import { Avatar } from "../../components/base/Avatar";
import { ContentCard } from "../../components/base/ContentCard";
import { Icon } from "../../components/base/Icon";

const PHOTO_SIZE = 104;

/** What `change` replaces on the card: the photo, the name or both. */
export function ProfileComparison({ change }) {
  const { currentFullName, currentPhotoUrl, fullName, photoUrl } = change;

  return (
    <YStack gap={12}>
      <XStack alignItems="center" gap={12}>
        {!photoUrl && <Avatar fullName={currentFullName} photoUrl={currentPhotoUrl} />}
        <LabelledName label="On the card" fullName={currentFullName} />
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
      {Boolean(photoUrl) && (
        <XStack
          accessible
          role="img"
          aria-label="The photo on the card, beside the new one"
          gap={8}
        >
          <LabelledPhoto label="Now" fullName={currentFullName} photoUrl={currentPhotoUrl} />
          <YStack height={PHOTO_SIZE} justifyContent="center">
            <Icon icon={ArrowRight} color="foregroundMuted" />
          </YStack>
          <LabelledPhoto
            label="New photo"
            fullName={fullName ?? currentFullName}
            photoUrl={photoUrl}
          />
        </XStack>
      )}
    </YStack>
  );
}

function LabelledPhoto({ label, ...avatarProps }) {
  return (
    <YStack flex={1} alignItems="center" gap={4}>
      <Avatar size={PHOTO_SIZE} borderRadius="panel" {...avatarProps} />
      <AppText variant="caption" color="foregroundMuted" align="center">
        {label}
      </AppText>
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
