import { codeRequestSchema } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { SubmitButton } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useEmailChange } from "../../../state/auth/useEmailChange";
import { useAccount } from "../../../state/session/SessionProvider";
import { EmailField } from "../../shared/codes/EmailField";

export function ChangeEmailScreen({ navigation }) {
  const account = useAccount();
  const { requestCode } = useEmailChange();
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: "" },
    async onSubmit({ email }) {
      await requestCode(email);
      navigation.navigate("ChangeEmailCode");
    }
  });

  return (
    <ScreenLayout
      title="Change e-mail"
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label="Send a code" />}
    >
      <ContentCard variant="muted">
        <YStack>
          <AppText variant="caption" color="foregroundMuted">
            You sign in with
          </AppText>
          <AppText variant="subhead">{account.email}</AppText>
        </YStack>
      </ContentCard>
      <EmailField
        form={form}
        label="New e-mail"
        hint="We send a code to the new address. Nothing changes until you type it in."
        autoFocus
      />
    </ScreenLayout>
  );
}
