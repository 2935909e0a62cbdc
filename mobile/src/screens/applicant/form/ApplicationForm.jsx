import { applicationFormSchema, JOB_ROLE_LABELS, JOB_ROLES } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { useDevice } from "../../../components/base/DeviceContext";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import {
  BoundChipGroup,
  BoundField,
  BoundTextField,
  SubmitButton
} from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useApplicationDraft } from "../../../state/applications/useApplicationDraft";
import { useApplicationSubmission } from "../../../state/applications/useApplicationSubmission";
import { ProfileButton } from "../../account/ProfileButton";
import { FormSkeleton } from "../../shared/FormSkeleton";
import { LegalLinks } from "../../shared/LegalLinks";
import { PhotoField } from "../../shared/PhotoField";
import { PartnerLink } from "./PartnerLink";
import { ProofField } from "./ProofField";
import { ProofGuidance } from "./ProofGuidance";

/** The whole application screen. Each change is saved as a draft, so leaving it loses nothing. */
export function ApplicationForm({ rejectedAttempt = null, ...headerProps }) {
  const { initialValues, saveDraft } = useApplicationDraft(rejectedAttempt);
  const layoutProps = { ...headerProps, headerTrailing: <ProfileButton /> };

  if (!initialValues) {
    return (
      <ScreenLayout {...layoutProps}>
        <FormSkeleton />
      </ScreenLayout>
    );
  }
  return (
    <ApplicationFields
      initialValues={initialValues}
      reviewerNote={rejectedAttempt?.reviewerNote}
      layoutProps={layoutProps}
      onChange={saveDraft}
    />
  );
}

function ApplicationFields({ initialValues, reviewerNote, layoutProps, onChange }) {
  const { isOnline } = useDevice();
  const form = useSchemaForm({
    schema: applicationFormSchema,
    defaultValues: initialValues,
    onSubmit: useApplicationSubmission(),
    onChange
  });

  return (
    <ScreenLayout {...layoutProps} footer={<SubmitButton form={form} label="Submit application" />}>
      {!isOnline && <AlertBanner icon={CloudOff} message="You're offline · Your draft is saved" />}
      {Boolean(reviewerNote) && (
        <AlertBanner tone="warning" title="The reviewer's note" message={reviewerNote} />
      )}
      <BoundField
        form={form}
        name="photo"
        label="Your photo"
        hint="It goes on your card, so staff can see it's you."
      >
        {(controlProps) => <PhotoField purpose="member_photo" {...controlProps} />}
      </BoundField>
      <BoundTextField
        form={form}
        name="fullName"
        label="Full name"
        placeholder="As on your payslip"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BoundChipGroup
        form={form}
        name="jobRole"
        label="Your role"
        options={JOB_ROLES}
        labels={JOB_ROLE_LABELS}
      />
      <BoundTextField
        form={form}
        name="workplace"
        label="Current workplace"
        placeholder="Restaurant, bar, hotel or café"
        textContentType="organizationName"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BoundField form={form} name="proof" label="Proof of work">
        {(controlProps) => <ProofField {...controlProps} />}
      </BoundField>
      <ProofGuidance />
      <YStack>
        <LegalLinks />
        <PartnerLink />
      </YStack>
    </ScreenLayout>
  );
}
