import { updateVenueSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useState } from "react";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";
import { useVenue } from "../../../state/venues/useVenue";
import { FormScreenLayout } from "../FormScreenLayout";
import { FormSkeleton } from "../FormSkeleton";
import { VenueDetailFields } from "./VenueDetailFields";
import { VenueFallbackScreen } from "./VenueFallbackScreen";
import { getVenueFormValues } from "./venueFormValues";

const TITLE = "Edit details";

export function EditVenueScreen({ route }) {
  const query = useVenue(route.params.venueId);
  if (!query.data) {
    return <VenueFallbackScreen title={TITLE} query={query} skeleton={<FormSkeleton />} />;
  }
  return <EditVenueForm venue={query.data} />;
}

function EditVenueForm({ venue }) {
  const [defaultValues] = useState({ ...getVenueFormValues(venue), venueId: venue.id });
  const updateVenue = useCallable("updateVenue", { onSuccess: () => void toast("Details saved") });
  const form = useSchemaForm({
    schema: updateVenueSchema,
    defaultValues,
    onSubmit: updateVenue.mutateAsync
  });

  return (
    <FormScreenLayout form={form} title={TITLE} subtitle={venue.name} submitLabel="Save">
      <VenueDetailFields form={form} />
    </FormScreenLayout>
  );
}
