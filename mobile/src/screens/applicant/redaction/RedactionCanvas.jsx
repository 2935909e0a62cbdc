import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { getBoxFrame, RedactedImage } from "../../../components/images/RedactedImage";
import { SIZES } from "../../../theme/designTokens";
import { getContainedSize } from "../../../utils/redactionGeometry";
import { describeBox } from "./describeBox";
import { useBoxGesture } from "./useBoxGesture";

const FRAME_PADDING = 10;
const HANDLE_SIZE = 18;
const SELECTION_MARGIN = 3;
const ACTIVATE_ACTIONS = [{ name: "activate" }];

/** The proof, as large as fits, with the boxes that `editor` holds. */
export function RedactionCanvas({ proof, editor }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const size = getContainedSize(proof, frame);
  const gesture = useBoxGesture({ editor, size });
  const selectedBox = editor.boxes[editor.selectedIndex];

  return (
    <YStack flex={1} padding={FRAME_PADDING} borderRadius="panel" backgroundColor="neutral">
      <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            testID="redaction-canvas"
            style={{
              position: "absolute",
              left: (frame.width - size.width) / 2,
              top: (frame.height - size.height) / 2
            }}
          >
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
        </GestureDetector>
      </View>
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
