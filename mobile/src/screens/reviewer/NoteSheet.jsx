import { XStack } from "@tamagui/stacks";
import { useStore } from "@tanstack/react-form";
import { AppText } from "../../components/base/AppText";
import { BottomSheet } from "../../components/base/BottomSheet";
import { FilterChip } from "../../components/base/FilterChip";
import { BoundTextField, SubmitButton } from "../../components/forms/BoundFields";
import { useSchemaForm } from "../../hooks/useSchemaForm";

const DEFAULT_VALUES = { note: "" };

/**
 * Asks for the note that goes with a decision. `presets` maps a chip's label to a sentence, which
 * the chip adds to the note or removes from it.
 */
export function NoteSheet({
  message,
  label,
  presets,
  schema,
  submitLabel,
  onSubmit,
  ...sheetProps
}) {
  const form = useSchemaForm({ schema, defaultValues: DEFAULT_VALUES, onSubmit });
  const note = useStore(form.api.store, (state) => state.values.note);

  function togglePreset(sentence) {
    const nextNote = note.includes(sentence) ? note.replace(sentence, "") : `${note} ${sentence}`;
    form.api.setFieldValue("note", nextNote.replace(/ {2,}/g, " ").trim());
  }

  return (
    <BottomSheet
      {...sheetProps}
      hasUnsavedChanges={form.hasChanges}
      isSubmitting={form.isSubmitting}
      onDiscard={form.reset}
      footer={<SubmitButton form={form} label={submitLabel} variant="danger" />}
    >
      <AppText color="foregroundMuted">{message}</AppText>
      <XStack flexWrap="wrap" gap={8}>
        {Object.entries(presets).map(([presetLabel, sentence]) => (
          <FilterChip
            key={presetLabel}
            label={presetLabel}
            isSelected={note.includes(sentence)}
            onPress={() => togglePreset(sentence)}
          />
        ))}
      </XStack>
      <BoundTextField
        form={form}
        name="note"
        label={label}
        placeholder="Pick a reason above, or write your own"
        multiline
      />
    </BottomSheet>
  );
}
