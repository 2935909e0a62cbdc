import { XStack, YStack } from "@tamagui/stacks";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Move from "lucide-react-native/icons/move";
import Scaling from "lucide-react-native/icons/scaling";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText } from "../../../components/base/AppText";
import { IconButton } from "../../../components/base/IconButton";
import { MAX_DISPLAY_FONT_SCALE } from "../../../theme/designTokens";
import { moveBox, resizeBox } from "../../../utils/redactionGeometry";
import { describeBox } from "./describeBox";
import { MIN_SCALE } from "./viewportGeometry";

const BOX_STEP_FRACTION = 0.02;
const PAN_STEP_DISTANCE = 80;
const ARROWS = [
  {
    icon: ArrowLeft,
    x: -1,
    y: 0,
    labels: { move: "Move left", resize: "Narrower", pan: "Scroll left" }
  },
  { icon: ArrowUp, x: 0, y: -1, labels: { move: "Move up", resize: "Shorter", pan: "Scroll up" } },
  {
    icon: ArrowDown,
    x: 0,
    y: 1,
    labels: { move: "Move down", resize: "Taller", pan: "Scroll down" }
  },
  {
    icon: ArrowRight,
    x: 1,
    y: 0,
    labels: { move: "Move right", resize: "Wider", pan: "Scroll right" }
  }
];

/** Moves, resizes and removes the selected box without dragging. With none, the arrows scroll. */
export function BoxToolbar({ editor, viewport }) {
  const [isResizing, setIsResizing] = useState(false);
  const { selectedBox, selectedIndex } = editor;
  const isZoomed = viewport.scale > MIN_SCALE;
  const boxAction = isResizing ? "resize" : "move";

  function stepBox({ x, y }) {
    const offset = { x: x * BOX_STEP_FRACTION, y: y * BOX_STEP_FRACTION };
    const box = (isResizing ? resizeBox : moveBox)(selectedBox, offset);
    editor.setBox(selectedIndex, box);
    viewport.centerOnBox(box);
    AccessibilityInfo.announceForAccessibility(describeBox(box, selectedIndex));
  }

  function stepViewport({ x, y }) {
    viewport.panBy({ x: -x * PAN_STEP_DISTANCE, y: -y * PAN_STEP_DISTANCE });
  }

  function getHint() {
    if (selectedBox) return `The arrows ${boxAction} box ${selectedIndex + 1}.`;
    return isZoomed
      ? "Scroll with two fingers or the arrows."
      : "Keep name, employer, date visible.";
  }

  return (
    <YStack gap={6}>
      {/* A second line would resize the canvas in the middle of a drag. */}
      <AppText
        variant="caption"
        color="foregroundMuted"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {getHint()}
      </AppText>
      <XStack justifyContent="space-between">
        <IconButton
          icon={isResizing ? Move : Scaling}
          label={isResizing ? "Use the arrows to move" : "Use the arrows to resize"}
          isDisabled={!selectedBox}
          onPress={() => setIsResizing(!isResizing)}
        />
        <XStack gap={2}>
          {ARROWS.map(({ icon, labels, ...direction }) => (
            <IconButton
              key={labels.move}
              icon={icon}
              label={selectedBox ? labels[boxAction] : labels.pan}
              isDisabled={!selectedBox && !isZoomed}
              onPress={() => (selectedBox ? stepBox(direction) : stepViewport(direction))}
            />
          ))}
        </XStack>
        <IconButton
          icon={Trash}
          label="Remove box"
          color="onDanger"
          isDisabled={!selectedBox}
          onPress={editor.removeSelectedBox}
        />
      </XStack>
    </YStack>
  );
}
