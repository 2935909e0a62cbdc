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

const STEP = 0.02;
const ARROWS = [
  { icon: ArrowLeft, offset: { x: -STEP, y: 0 }, moveLabel: "Move left", resizeLabel: "Narrower" },
  { icon: ArrowUp, offset: { x: 0, y: -STEP }, moveLabel: "Move up", resizeLabel: "Shorter" },
  { icon: ArrowDown, offset: { x: 0, y: STEP }, moveLabel: "Move down", resizeLabel: "Taller" },
  { icon: ArrowRight, offset: { x: STEP, y: 0 }, moveLabel: "Move right", resizeLabel: "Wider" }
];

/** Moves, resizes and removes the selected box without dragging. */
export function BoxToolbar({ editor }) {
  const [isResizing, setIsResizing] = useState(false);
  const { boxes, selectedIndex } = editor;
  const isDisabled = selectedIndex < 0;

  function applyStep(offset) {
    const box = (isResizing ? resizeBox : moveBox)(boxes[selectedIndex], offset);
    editor.setBox(selectedIndex, box);
    AccessibilityInfo.announceForAccessibility(describeBox(box, selectedIndex));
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
        {isDisabled
          ? "Keep name, employer, date visible."
          : `The arrows ${isResizing ? "resize" : "move"} box ${selectedIndex + 1}.`}
      </AppText>
      <XStack justifyContent="space-between">
        <IconButton
          icon={isResizing ? Move : Scaling}
          label={isResizing ? "Use the arrows to move" : "Use the arrows to resize"}
          isDisabled={isDisabled}
          onPress={() => setIsResizing(!isResizing)}
        />
        <XStack gap={2}>
          {ARROWS.map(({ icon, offset, moveLabel, resizeLabel }) => (
            <IconButton
              key={moveLabel}
              icon={icon}
              label={isResizing ? resizeLabel : moveLabel}
              isDisabled={isDisabled}
              onPress={() => applyStep(offset)}
            />
          ))}
        </XStack>
        <IconButton
          icon={Trash}
          label="Remove box"
          color="onDanger"
          isDisabled={isDisabled}
          onPress={editor.removeSelectedBox}
        />
      </XStack>
    </YStack>
  );
}
