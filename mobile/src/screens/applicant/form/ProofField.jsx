import { useNavigation, useRoute } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useEffect, useEffectEvent } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { ContentCard } from "../../../components/base/ContentCard";
import { StatusTag } from "../../../components/base/StatusTag";
import { RedactedImage } from "../../../components/images/RedactedImage";
import { usePhotoChoice } from "../../../hooks/usePhotoChoice";
import { getContainedSize } from "../../../utils/redactionGeometry";
import { formatCount } from "../../../utils/textFormats";
import { PhotoPreview } from "../../shared/photos/PhotoPreview";
import { PhotoSourceButtons } from "../../shared/photos/PhotoSourceButtons";

const PREVIEW_FRAME = { width: 240, height: 200 };

/** A photo input whose local `value` also holds `redactions`. A new photo opens the box editor. */
export function ProofField({ value, onChange, isInvalid }) {
  const navigation = useNavigation();
  const route = useRoute();
  const openEditor = (proof) =>
    navigation.navigate("Redaction", { proof, formRouteName: route.name });

  const choice = usePhotoChoice({
    purpose: "proof",
    onChange(photo) {
      const proof = { ...photo, redactions: [] };
      onChange(proof);
      openEditor(proof);
    }
  });

  const coveredProof = route.params?.coveredProof;
  const acceptProof = useEffectEvent(onChange);
  useEffect(() => {
    if (!coveredProof) return;
    acceptProof(coveredProof);
    navigation.setParams({ coveredProof: undefined });
  }, [coveredProof, navigation]);

  return (
    <YStack gap={8}>
      {value?.uri && !choice.isLoading ? (
        <CoveredProofCard proof={value} onEdit={() => openEditor(value)} />
      ) : (
        <PhotoPreview
          purpose="proof"
          photo={value}
          isLoading={choice.isLoading}
          isInvalid={isInvalid}
        />
      )}
      <PhotoSourceButtons choice={choice} />
    </YStack>
  );
}

function CoveredProofCard({ proof, onEdit }) {
  const boxCount = proof.redactions.length;

  return (
    <ContentCard padding={0} gap={0}>
      <YStack
        accessible
        role="img"
        aria-label="Chosen proof"
        alignItems="center"
        padding={12}
        backgroundColor="neutral"
      >
        <RedactedImage
          uri={proof.uri}
          size={getContainedSize(proof, PREVIEW_FRAME)}
          boxes={proof.redactions}
        />
      </YStack>
      <XStack
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        gap={8}
        padding={12}
      >
        <StatusTag
          alignSelf="center"
          tone={boxCount > 0 ? "success" : "warning"}
          label={boxCount > 0 ? `${formatCount(boxCount, "area")} covered` : "Nothing covered"}
        />
        <ActionButton
          label="Cover"
          aria-label="Cover the CPR number"
          icon={EyeOff}
          variant="secondary"
          isCompact
          onPress={onEdit}
        />
      </XStack>
    </ContentCard>
  );
}
