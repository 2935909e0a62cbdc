import { YStack } from "@tamagui/stacks";
import FileX from "lucide-react-native/icons/file-x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { PressableArea } from "../../../components/base/PressableArea";
import { RemoteImage } from "../../../components/base/RemoteImage";
import { ImageViewer } from "../../../components/images/ImageViewer";
import { SIZES } from "../../../theme/designTokens";
import { usePalette } from "../../../theme/usePalette";

const MIN_FRAME_HEIGHT = 200;

/**
 * The proof, which opens full screen. A proof is never cached, so `nextProofUrl` loads in a hidden
 * layer, whose key keeps it mounted when it becomes `proofUrl`.
 */
export function ProofFrame({ proofUrl, nextProofUrl }) {
  const layerUrls = [...new Set([proofUrl, nextProofUrl])].filter(Boolean);

  return (
    <YStack
      flexGrow={1}
      minHeight={MIN_FRAME_HEIGHT}
      borderRadius="panel"
      backgroundColor="neutral"
      overflow="hidden"
    >
      {!proofUrl && <ProofMessage message="The proof has been deleted." />}
      {layerUrls.map((imageUrl) => (
        <ProofLayer key={imageUrl} imageUrl={imageUrl} isVisible={imageUrl === proofUrl} />
      ))}
    </YStack>
  );
}

function ProofLayer({ imageUrl, isVisible }) {
  const palette = usePalette();
  const [status, setStatus] = useState("loading");
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <View
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, isVisible ? styles.visible : styles.hidden]}
    >
      {status === "failed" ? (
        <ProofMessage message="The proof didn't load.">
          <ActionButton
            label="Try again"
            variant="secondary"
            isCompact
            onPress={() => setStatus("loading")}
          />
        </ProofMessage>
      ) : (
        <PressableArea
          aria-label="Zoom in on the proof"
          disabled={!isVisible}
          style={styles.button}
          onPress={() => setIsViewerOpen(true)}
        >
          <YStack flex={1} justifyContent="center">
            {status === "loading" && <ActivityIndicator color={palette.onNeutral} />}
            <RemoteImage
              imageUrl={imageUrl}
              cachePolicy="none"
              contentFit="contain"
              onLoad={() => setStatus("loaded")}
              onError={() => setStatus("failed")}
            />
          </YStack>
          <YStack
            position="absolute"
            top={8}
            right={8}
            padding={10}
            borderRadius="round"
            borderWidth={SIZES.outline}
            borderColor="borderSubtle"
            backgroundColor="surface"
          >
            <Icon icon={ZoomIn} />
          </YStack>
        </PressableArea>
      )}
      <ImageViewer
        isOpen={isViewerOpen}
        imageUrl={imageUrl}
        label="Proof of work"
        onClose={() => setIsViewerOpen(false)}
      />
    </View>
  );
}

function ProofMessage({ message, children }) {
  return (
    <YStack flex={1} alignItems="center" justifyContent="center" gap={12} padding={16}>
      <Icon icon={FileX} size={32} color="onNeutral" />
      <AppText color="onNeutral" align="center">
        {message}
      </AppText>
      {children}
    </YStack>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, padding: 16 },
  visible: { zIndex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" }
});
