import { MAX_REDACTION_COUNT } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import Plus from "lucide-react-native/icons/plus";
import { AccessibilityInfo } from "react-native";
import { ActionButton } from "../../../components/base/ActionButton";
import { DiscardChangesSheet } from "../../../components/base/ConfirmSheet";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { DEFAULT_BOX, moveBox } from "../../../utils/redactionGeometry";
import { BoxToolbar } from "./BoxToolbar";
import { describeBox } from "./describeBox";
import { RedactionCanvas } from "./RedactionCanvas";
import { useBoxEditor } from "./useBoxEditor";
import { useViewport } from "./useViewport";

const ADDED_BOX_SPACING = 0.08;

/** Edits the boxes of `proof`, and gives them to the route `formRouteName` as `coveredProof`. */
export function RedactionScreen({ navigation, route }) {
  const { proof, formRouteName } = route.params;
  const editor = useBoxEditor(proof.redactions);
  const viewport = useViewport(proof);
  const discardGuard = useDiscardGuard(editor.isChanged);
  const boxCount = editor.boxes.length;

  function addBox() {
    const box = moveBox(DEFAULT_BOX, { x: 0, y: boxCount * ADDED_BOX_SPACING });
    editor.setBox(boxCount, box);
    viewport.centerOnBox(box);
    AccessibilityInfo.announceForAccessibility(describeBox(box, boxCount));
  }

  function saveBoxes() {
    discardGuard.allowLeaving();
    navigation.popTo(formRouteName, { coveredProof: { ...proof, redactions: editor.boxes } });
  }

  return (
    <ScreenLayout
      title="Cover the CPR number"
      subtitle="Drag over it, and over your pay"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <XStack gap={8}>
          <ActionButton
            label="Add box"
            icon={Plus}
            variant="secondary"
            flex={1}
            isDisabled={boxCount >= MAX_REDACTION_COUNT}
            onPress={addBox}
          />
          <ActionButton label="Done" flex={1} onPress={saveBoxes} />
        </XStack>
      }
    >
      <YStack flex={1} gap={8} paddingHorizontal="gutter" paddingBottom={12}>
        <RedactionCanvas proof={proof} editor={editor} viewport={viewport} />
        <BoxToolbar editor={editor} viewport={viewport} />
      </YStack>
      <DiscardChangesSheet {...discardGuard.sheetProps} />
    </ScreenLayout>
  );
}
