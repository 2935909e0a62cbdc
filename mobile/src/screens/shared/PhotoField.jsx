import { YStack } from "@tamagui/stacks";
import { usePhotoChoice } from "../../hooks/usePhotoChoice";
import { PhotoPreview } from "./photos/PhotoPreview";
import { PhotoSourceButtons } from "./photos/PhotoSourceButtons";

/** A photo input. `value` is null, a local `{ uri, width, height }` or an uploaded `{ imageUrl }`. */
export function PhotoField({ purpose, value, onChange, isInvalid }) {
  const choice = usePhotoChoice({ purpose, onChange });
  const preview = (
    <PhotoPreview
      purpose={purpose}
      photo={value}
      isLoading={choice.isLoading}
      isInvalid={isInvalid}
    />
  );

  if (purpose === "member_photo") return <PhotoSourceButtons choice={choice} leading={preview} />;
  return (
    <YStack gap={8}>
      {preview}
      <PhotoSourceButtons choice={choice} />
    </YStack>
  );
}
