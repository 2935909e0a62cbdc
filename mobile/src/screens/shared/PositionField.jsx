import { XStack, YStack } from "@tamagui/stacks";
import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapIcon from "lucide-react-native/icons/map";
import { useState } from "react";
import { Keyboard } from "react-native";
import { ActionButton } from "../../components/base/ActionButton";
import { AlertBanner } from "../../components/base/AlertBanner";
import { ContentCard } from "../../components/base/ContentCard";
import { PositionPicker } from "../../components/map/PositionPicker";
import { PositionPreview } from "../../components/map/PositionPreview";
import { useDevicePosition } from "../../hooks/useDevicePosition";
import { useServices } from "../../state/ServicesContext";
import { CoordinatesField } from "./CoordinatesField";

const PROBLEM_MESSAGES = {
  denied: "Location is off for Fyraften. Allow it, or drop a pin instead.",
  noFix: "We can't find you right now. Try again, or drop a pin instead.",
  outsideCity: "You're outside Copenhagen. Drop a pin instead."
};
const BUTTON_STYLE = { flexGrow: 1 };

/** Sets `value`, a `{ lat, lng }` inside the city or null, by pin, device location or text. */
export function PositionField({ value, onChange, isInvalid }) {
  const { linking } = useServices();
  const { requestPosition } = useDevicePosition();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const request = useMutation({
    mutationFn: () => requestPosition({ isPrecise: true })
  });
  const problem = request.isError ? "noFix" : request.data?.problem;

  function locateDevice() {
    request.mutate(undefined, {
      onSuccess(result) {
        if (!result.problem) onChange(result.position);
      }
    });
  }

  // The reset also discards a fix that is still on its way, which would replace `position`.
  function choosePosition(position) {
    request.reset();
    setIsPickerOpen(false);
    onChange(position);
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <YStack gap={8}>
      <XStack gap={8} flexWrap="wrap">
        <ActionButton
          label={value ? "Move the pin" : "Drop a pin"}
          icon={MapIcon}
          variant="quiet"
          isCompact
          style={BUTTON_STYLE}
          onPress={openPicker}
        />
        <ActionButton
          label="Use my location"
          icon={LocateFixed}
          variant="quiet"
          isCompact
          isLoading={request.isPending}
          style={BUTTON_STYLE}
          onPress={locateDevice}
        />
      </XStack>
      {problem && (
        <AlertBanner
          tone="danger"
          message={PROBLEM_MESSAGES[problem]}
          actionLabel="Settings"
          onAction={problem === "denied" ? () => linking.openSettings() : undefined}
        />
      )}
      <CoordinatesField value={value} isInvalid={isInvalid} onChange={choosePosition} />
      {value && (
        <ContentCard
          label="Map of the position"
          padding={0}
          borderRadius="input"
          onPress={openPicker}
        >
          <PositionPreview position={value} />
        </ContentCard>
      )}
      <PositionPicker
        isOpen={isPickerOpen}
        initialPosition={value}
        onConfirm={choosePosition}
        onClose={() => setIsPickerOpen(false)}
      />
    </YStack>
  );
}
