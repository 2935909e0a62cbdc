import { submitPartnerRequestSchema } from "@fyraften/domain";
import { useState } from "react";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { BoundTextField } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";
import { useOwnMember } from "../../../state/useOwnMember";
import { FormScreenLayout } from "../../shared/FormScreenLayout";
import { FormSectionHeading } from "../../shared/FormSectionHeading";
import { VenueDetailFields } from "../../shared/venues/VenueDetailFields";
import { getVenueFormValues } from "../../shared/venues/venueFormValues";

export function PartnerRequestFormScreen({ route }) {
  const declinedRequest = route.params?.declinedRequest;
  const { data: member } = useOwnMember();
  const [defaultValues] = useState({
    ...getVenueFormValues(declinedRequest),
    contactName: declinedRequest?.contactName ?? member?.fullName ?? "",
    message: declinedRequest?.message ?? ""
  });
  const submitRequest = useCallable("submitPartnerRequest");
  const form = useSchemaForm({
    schema: submitPartnerRequestSchema,
    defaultValues,
    onSubmit: submitRequest.mutateAsync
  });

  return (
    <FormScreenLayout form={form} title="Your venue" submitLabel="Send request">
      {declinedRequest && (
        <AlertBanner
          tone="warning"
          title="The club's note"
          message={declinedRequest.reviewerNote}
        />
      )}
      <VenueDetailFields form={form} />
      <FormSectionHeading title="About you" />
      <BoundTextField
        form={form}
        name="contactName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <BoundTextField
        form={form}
        name="message"
        label="Message to the club (optional)"
        placeholder="Your role at the venue, and how we can reach you there."
        multiline
      />
    </FormScreenLayout>
  );
}
