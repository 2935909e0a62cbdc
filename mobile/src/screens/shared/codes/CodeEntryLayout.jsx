import { CODE_LENGTH, codeSchema } from "@fyraften/domain";
import { useNavigation } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { toast } from "@tamagui/toast";
import { useMutation } from "@tanstack/react-query";
import MailOpen from "lucide-react-native/icons/mail-open";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import * as v from "valibot";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { Icon } from "../../../components/base/Icon";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { FormField } from "../../../components/forms/FormField";
import { useServices } from "../../../state/ServicesContext";
import { getFailureMessage } from "../../../utils/getFailureMessage";
import { CodeInput } from "./CodeInput";
import { ResendButton } from "./ResendButton";

// On a lower screen the badge would push the boxes under the keyboard.
const MIN_BADGE_WINDOW_HEIGHT = 800;

/** Asks for the code of `challenge`, and verifies it as soon as its last digit is in. */
export function CodeEntryLayout({ challenge, requestCode, verifyCode, actionLabel, onVerified }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [code, setCode] = useState("");

  const verification = useMutation({
    mutationFn: verifyCode,
    onSuccess() {
      haptics.playSuccess();
      onVerified?.();
    },
    onError(error) {
      haptics.playError();
      if (error.isRefusal) setCode("");
    }
  });
  const resend = useMutation({
    mutationFn: () => requestCode(challenge.email),
    onSuccess() {
      setCode("");
      verification.reset();
      toast("A new code is on its way");
    }
  });
  const isVerifying = verification.isPending || verification.isSuccess;
  const refusal = verification.error?.isRefusal ? verification.error : null;

  function handleChange(nextCode) {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (v.is(codeSchema, nextCode)) verification.mutate(nextCode);
  }

  return (
    <ScreenLayout
      onBack={navigation.goBack}
      footer={
        <>
          {!refusal && <FailureBanner error={verification.error} />}
          <ActionButton
            label={actionLabel}
            isDisabled={code.length < CODE_LENGTH}
            isLoading={isVerifying}
            onPress={() => verification.mutate(code)}
          />
        </>
      }
    >
      <CodeInstructions email={challenge.email} />
      <FormField errorMessage={refusal && getFailureMessage(refusal)}>
        <CodeInput value={code} isInvalid={refusal !== null} onChange={handleChange} />
      </FormField>
      <ResendButton
        key={challenge.challengeId}
        resendAt={challenge.resendAt}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <FailureBanner error={resend.error} />
    </ScreenLayout>
  );
}

function CodeInstructions({ email }) {
  const hasBadge = useWindowDimensions().height >= MIN_BADGE_WINDOW_HEIGHT;

  return (
    <YStack gap={8}>
      {hasBadge && (
        <YStack
          alignSelf="flex-start"
          marginVertical={8}
          padding={18}
          borderRadius="round"
          backgroundColor="highlight"
        >
          <Icon icon={MailOpen} size={28} color="onBright" />
        </YStack>
      )}
      <AppText role="heading" variant="title">
        Check your e-mail
      </AppText>
      <YStack>
        <AppText color="foregroundMuted">We sent a 6-digit code to</AppText>
        <AppText variant="bodyStrong">{email}</AppText>
      </YStack>
    </YStack>
  );
}
