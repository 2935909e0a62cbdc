import { JOB_ROLE_LABELS, JOB_ROLES, profileFormSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useState } from "react";
import { Divider } from "../../../components/base/Divider";
import { BoundChipGroup, BoundField, BoundTextField } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSaveProfile } from "../../../state/profiles/useSaveProfile";
import { FormScreenLayout } from "../../shared/FormScreenLayout";
import { PhotoField } from "../../shared/PhotoField";
import { ProfileChangeStatus } from "./ProfileChangeStatus";

/** While `change` waits for a reviewer, it takes the place of the name and photo fields. */
export function ProfileForm({ member, change, banner }) {
  const saveProfile = useSaveProfile(member);
  const [defaultValues] = useState(() => getDefaultValues(member));
  const form = useSchemaForm({
    schema: profileFormSchema,
    defaultValues,
    async onSubmit(values) {
      const { isUnderReview } = await saveProfile(values);
      toast(isUnderReview ? "Sent for review. Your card keeps working." : "Profile saved");
    }
  });

  return (
    <FormScreenLayout form={form} title="Edit profile" submitLabel="Save">
      {banner}
      {change && !form.isSubmitting && <ProfileChangeStatus change={change} />}
      {(change?.status !== "pending" || form.isSubmitting) && <IdentityFields form={form} />}
      <Divider />
      <BoundChipGroup
        form={form}
        name="jobRole"
        label="Role"
        options={JOB_ROLES}
        labels={JOB_ROLE_LABELS}
      />
      <BoundTextField
        form={form}
        name="workplace"
        label="Workplace"
        autoCapitalize="words"
        autoComplete="organization"
      />
    </FormScreenLayout>
  );
}

function IdentityFields({ form }) {
  return (
    <>
      <BoundField form={form} name="photo" label="Photo">
        {(fieldProps) => <PhotoField purpose="member_photo" {...fieldProps} />}
      </BoundField>
      <BoundTextField
        form={form}
        name="fullName"
        label="Full name"
        hint="A reviewer checks a new name or photo first. Your card keeps working meanwhile."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
    </>
  );
}

function getDefaultValues({ photoUrl, fullName, jobRole, workplace }) {
  return { photo: photoUrl && { imageUrl: photoUrl }, fullName, jobRole, workplace };
}
