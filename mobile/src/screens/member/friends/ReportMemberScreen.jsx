import { MAX_MEMBER_REPORT_LENGTH, reportMemberSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { ContentCard } from "../../../components/base/ContentCard";
import { BoundTextField } from "../../../components/forms/BoundFields";
import { PersonRow } from "../../../components/members/PersonRow";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";
import { FormScreenLayout } from "../../shared/FormScreenLayout";

export function ReportMemberScreen({ route }) {
  const { member } = route.params;
  const report = useCallable("reportMember");
  const form = useSchemaForm({
    schema: reportMemberSchema,
    defaultValues: { memberNumber: member.memberNumber, note: "" },
    async onSubmit(input) {
      await report.mutateAsync(input);
      toast("Thank you. The club will look into it.");
    }
  });

  return (
    <FormScreenLayout form={form} title="Report to the club" submitLabel="Send report">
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
    </FormScreenLayout>
  );
}
