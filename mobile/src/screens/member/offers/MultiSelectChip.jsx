import { XStack } from "@tamagui/stacks";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { FilterChip } from "../../../components/base/FilterChip";
import { ChipGroup } from "../../../components/forms/ChipGroup";
import { formatSelection } from "../../../utils/offerTexts";

/** A filter chip named `title` that opens a sheet of `options`. Each choice applies at once. */
export function MultiSelectChip({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const isSelected = value.length > 0;

  return (
    <>
      <FilterChip
        label={formatSelection(value, title)}
        aria-label={[title, ...value].join(", ")}
        hasMenu
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        footer={
          <XStack gap={8}>
            <ActionButton
              label="Reset"
              variant="quiet"
              flex={1}
              isDisabled={!isSelected}
              onPress={() => onChange([])}
            />
            <ActionButton label="Done" flex={2} onPress={() => setIsOpen(false)} />
          </XStack>
        }
      >
        <ChipGroup options={options} value={value} onChange={onChange} />
      </BottomSheet>
    </>
  );
}
