import { createVenueSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useState } from "react";
import { BoundTextField } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";
import { useServices } from "../../../state/ServicesContext";
import { FormScreenLayout } from "../../shared/FormScreenLayout";
import { VenueDetailFields } from "../../shared/venues/VenueDetailFields";
import { getVenueFormValues } from "../../shared/venues/venueFormValues";

export function NewVenueScreen() {
  const { createUuid } = useServices();
  const [defaultValues] = useState(() => ({
    ...getVenueFormValues(),
    managerEmail: "",
    clientId: createUuid()
  }));
  const createVenue = useCallable("createVenue", {
    onSuccess: () => void toast("Venue added. The manager has been invited.")
  });
  const form = useSchemaForm({
    schema: createVenueSchema,
    defaultValues,
    onSubmit: createVenue.mutateAsync
  });

  return (
    <FormScreenLayout form={form} title="Add a venue" submitLabel="Add and invite">
      <VenueDetailFields form={form} />
      <BoundTextField
        form={form}
        name="managerEmail"
        label="Manager's e-mail address"
        hint="They are invited by e-mail, then add the photo, PIN and offers."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreenLayout>
  );
}
