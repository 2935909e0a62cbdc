import { YStack } from "@tamagui/stacks";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { getBoxFrame, RedactedImage } from "../../../components/images/RedactedImage";
import { SIZES } from "../../../theme/designTokens";
import { describeBox } from "./describeBox";
import { ProofZoomButtons } from "./ProofZoomButtons";
import { useCanvasGesture } from "./useCanvasGesture";

const FRAME_PADDING = 8;
const HANDLE_SIZE = 18;
const SELECTION_MARGIN = 3;
const ACTIVATE_ACTIONS = [{ name: "activate" }];

/** The part of the proof that `viewport` shows, with the boxes that `editor` holds. */
export function RedactionCanvas({ proof, editor, viewport }) {
  const gesture = useCanvasGesture({ editor, viewport });
  const { left, top, ...size } = viewport.imageBounds;
  const { selectedBox } = editor;

  return (
    <YStack
      flex={1}
      padding={FRAME_PADDING}
      borderRadius="panel"
      borderWidth={SIZES.outline}
      borderColor="borderSubtle"
      backgroundColor="neutral"
      overflow="hidden"
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID="redaction-frame"
          style={{ flex: 1 }}
          onLayout={({ nativeEvent }) => viewport.setFrame(nativeEvent.layout)}
        >
          <View testID="redaction-canvas" style={{ position: "absolute", left, top }}>
            <RedactedImage uri={proof.uri} size={size} boxes={editor.boxes} />
            {selectedBox && <SelectionOutline box={selectedBox} size={size} />}
            {editor.boxes.map((box, index) => (
              <View
                key={index}
                accessible
                role="radio"
                aria-label={describeBox(box, index)}
                aria-checked={index === editor.selectedIndex}
                accessibilityActions={ACTIVATE_ACTIONS}
                onAccessibilityAction={() => editor.selectBox(index)}
                style={getTargetFrame(box, size)}
              />
            ))}
          </View>
        </View>
      </GestureDetector>
      <ProofZoomButtons viewport={viewport} selectedBox={selectedBox} />
    </YStack>
  );
}

/** Grows a thin box to a full touch target, so that exploring by touch finds it. */
function getTargetFrame(box, size) {
  const shortSide = Math.min(box.width * size.width, box.height * size.height);
  return getBoxFrame(box, size, Math.max(0, Math.ceil((SIZES.touchTarget - shortSide) / 2)));
}

function SelectionOutline({ box, size }) {
  return (
    <YStack
      {...getBoxFrame(box, size, SELECTION_MARGIN)}
      pointerEvents="none"
      borderWidth={SELECTION_MARGIN}
      borderColor="live"
    >
      <YStack
        position="absolute"
        right={-HANDLE_SIZE / 2 - SIZES.outline}
        bottom={-HANDLE_SIZE / 2 - SIZES.outline}
        width={HANDLE_SIZE}
        height={HANDLE_SIZE}
        borderRadius="round"
        borderWidth={SIZES.outline}
        borderColor="onBright"
        backgroundColor="live"
      />
    </YStack>
  );
}
