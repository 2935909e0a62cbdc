import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Keyboard } from "react-native";
import { ActionButton } from "../base/ActionButton";
import { AppText } from "../base/AppText";
import { BottomSheet } from "../base/BottomSheet";
import { Icon } from "../base/Icon";
import { PressableArea } from "../base/PressableArea";
import { ChipGroup } from "./ChipGroup";
import { FormField } from "./FormField";
import { InputFrame } from "./InputFrame";

/** Opens a sheet of `options`. An array `value` makes it multi-select, for up to `maxCount`. */
export function ChoiceField({ label, options, value, maxCount, isInvalid, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const isMultiple = Array.isArray(value);
  const text = isMultiple ? value.join(", ") : value;
  const isOverLimit = isMultiple && value.length > maxCount;
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function changeValue(nextValue) {
    onChange(nextValue);
    if (!isMultiple) closeSheet();
  }

  return (
    <>
      <PressableArea aria-label={`${label}, ${text || "Choose"}`} onPress={openSheet}>
        <InputFrame isFocused={isOpen} isInvalid={isInvalid} paddingVertical={10}>
          <AppText color={text ? "foreground" : "foregroundMuted"} flex={1}>
            {text || "Choose"}
          </AppText>
          <Icon icon={ChevronDown} color="foregroundMuted" />
        </InputFrame>
      </PressableArea>
      <BottomSheet
        isOpen={isOpen}
        title={label}
        onClose={closeSheet}
        footer={
          isMultiple && (
            <>
              <FormField
                hint={`${value.length} of ${maxCount} chosen`}
                errorMessage={isOverLimit ? `Choose at most ${maxCount}.` : undefined}
              />
              <ActionButton label="Done" isDisabled={isOverLimit} onPress={closeSheet} />
            </>
          )
        }
      >
        <ChipGroup options={options} value={value} onChange={changeValue} />
      </BottomSheet>
    </>
  );
}
