import { JOB_ROLE_LABELS, JOB_ROLES, profileFormSchema } from "@fyraften/domain";
import { useNavigation } from "@react-navigation/native";
import { toast } from "@tamagui/toast";
import { useState } from "react";
import { DiscardChangesSheet } from "../../../components/base/ConfirmSheet";
import { Divider } from "../../../components/base/Divider";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import {
  BoundChipGroup,
  BoundField,
  BoundTextField,
  SubmitButton
} from "../../../components/forms/BoundFields";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSaveProfile } from "../../../state/profiles/useSaveProfile";
import { PhotoField } from "../../shared/PhotoField";
import { ProfileChangeStatus } from "./ProfileChangeStatus";

/** While `change` waits for a reviewer, it takes the place of the name and photo fields. */
export function ProfileForm({ member, change, banner }) {
  const navigation = useNavigation();
  const saveProfile = useSaveProfile(member);
  const [defaultValues] = useState(() => getDefaultValues(member));
  const form = useSchemaForm({
    schema: profileFormSchema,
    defaultValues,
    async onSubmit(values) {
      const { isUnderReview } = await saveProfile(values);
      toast(isUnderReview ? "Sent for review. Your card keeps working." : "Profile saved");
      discardGuard.allowLeaving();
      navigation.goBack();
    }
  });
  const discardGuard = useDiscardGuard(form.hasChanges);

  return (
    <ScreenLayout
      title="Edit profile"
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label="Save" />}
    >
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
      <DiscardChangesSheet {...discardGuard.sheetProps} />
    </ScreenLayout>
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
