import { verifyPinSchema } from "@fyraften/domain";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { SubmitButton } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";
import { useServices } from "../../../state/ServicesContext";
import { BoundPinField } from "./BoundPinField";

const CORRECT_PIN_MESSAGE = "That's the right PIN.";

export function TestPinSheet({ venueId, onClose }) {
  const { haptics } = useServices();
  const verifyPin = useCallable("verifyPin", {
    onSuccess: ({ isValid }) => void (isValid ? haptics.playSuccess() : haptics.playError())
  });
  const form = useSchemaForm({
    schema: verifyPinSchema,
    defaultValues: { venueId, pin: "" },
    onSubmit: verifyPin.mutateAsync,
    onChange() {
      if (verifyPin.isSuccess) verifyPin.reset();
    }
  });
  const isValid = verifyPin.data?.isValid;
  useAnnouncement(isValid ? CORRECT_PIN_MESSAGE : null);

  return (
    <BottomSheet
      isOpen
      title="Test the PIN"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Test" />}
    >
      <BoundPinField form={form} label="PIN" hint="No discount is recorded." secureTextEntry />
      {isValid === true && <AlertBanner tone="success" message={CORRECT_PIN_MESSAGE} />}
      {isValid === false && <AlertBanner tone="danger" message="PIN not recognised" />}
    </BottomSheet>
  );
}
