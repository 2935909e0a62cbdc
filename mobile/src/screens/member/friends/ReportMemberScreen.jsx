import { MAX_MEMBER_REPORT_LENGTH, reportMemberSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { DiscardChangesSheet } from "../../../components/base/ConfirmSheet";
import { ContentCard } from "../../../components/base/ContentCard";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { BoundTextField, SubmitButton } from "../../../components/forms/BoundFields";
import { PersonRow } from "../../../components/members/PersonRow";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";

export function ReportMemberScreen({ navigation, route }) {
  const { member } = route.params;
  const report = useCallable("reportMember");
  const form = useSchemaForm({
    schema: reportMemberSchema,
    defaultValues: { memberNumber: member.memberNumber, note: "" },
    async onSubmit(input) {
      await report.mutateAsync(input);
      toast("Thank you. The club will look into it.");
      discardGuard.allowLeaving();
      navigation.goBack();
    }
  });
  const discardGuard = useDiscardGuard(form.hasChanges);

  return (
    <ScreenLayout
      title="Report to the club"
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label="Send report" />}
    >
      <ContentCard paddingVertical={2}>
        <PersonRow person={member} subtitle={member.memberNumber} />
      </ContentCard>
      <BoundTextField
        form={form}
        name="note"
        label="What happened?"
        hint="Only the club's reviewers read this. The member isn't told who wrote it."
        maxLength={MAX_MEMBER_REPORT_LENGTH}
        multiline
      />
      <DiscardChangesSheet {...discardGuard.sheetProps} />
    </ScreenLayout>
  );
}
