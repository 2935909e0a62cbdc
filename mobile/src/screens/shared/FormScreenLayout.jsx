import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { DiscardChangesSheet } from "../../components/base/ConfirmSheet";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { SubmitButton } from "../../components/forms/BoundFields";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../state/ServicesContext";

/** A pushed screen around `form`. It asks before discarding changes, and closes after a save. */
export function FormScreenLayout({ form, submitLabel, children, ...layoutProps }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const discardGuard = useDiscardGuard(form.hasChanges);

  const closeScreen = useEffectEvent(() => {
    haptics.playSuccess();
    discardGuard.allowLeaving();
    navigation.goBack();
  });
  useEffect(() => {
    if (form.isSubmitted) closeScreen();
  }, [form.isSubmitted]);

  return (
    <ScreenLayout
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={submitLabel} />}
      {...layoutProps}
    >
      {children}
      <DiscardChangesSheet {...discardGuard.sheetProps} />
    </ScreenLayout>
  );
}
