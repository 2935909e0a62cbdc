import { XStack } from "@tamagui/stacks";
import { FilterChip } from "../base/FilterChip";

/**
 * Wrapping chips for `options`, named by `labels[option]` or by the option itself. An array
 * `value` makes it multi-select.
 */
export function ChipGroup({ options, labels, value, onChange }) {
  const isMultiple = Array.isArray(value);
  const isSelected = (option) => (isMultiple ? value.includes(option) : value === option);

  function selectOption(option) {
    if (!isMultiple) return onChange(option);
    onChange(isSelected(option) ? value.filter((item) => item !== option) : [...value, option]);
  }

  return (
    <XStack flexWrap="wrap" gap={8}>
      {options.map((option) => (
        <FilterChip
          key={option}
          role={isMultiple ? "checkbox" : "radio"}
          label={labels?.[option] ?? option}
          isSelected={isSelected(option)}
          onPress={() => selectOption(option)}
        />
      ))}
    </XStack>
  );
}
