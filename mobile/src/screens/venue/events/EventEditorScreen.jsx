import {
  EVENT_KIND_LABELS,
  EVENT_KINDS,
  eventFormSchema,
  getCopenhagenDate,
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_TITLE_LENGTH
} from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useState } from "react";
import { BoundChipGroup, BoundTextField } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useVenueEventActions } from "../../../state/events/useEventActions";
import { useServices } from "../../../state/ServicesContext";
import { useActiveVenue, useActiveVenueId } from "../../../state/useActiveVenue";
import { formatCount } from "../../../utils/textFormats";
import { FormScreenLayout } from "../../shared/FormScreenLayout";
import { getEventFormValues } from "./eventFormValues";
import { EventTimeFields } from "./EventTimeFields";

/** Edits `route.params.event`, or creates an event without it. */
export function EventEditorScreen({ route }) {
  const event = route.params?.event;
  const { clock, createUuid } = useServices();
  const { data: venue } = useActiveVenue();
  const { saveEvent } = useVenueEventActions(useActiveVenueId());
  const [idFields] = useState(() => (event ? { eventId: event.id } : { clientId: createUuid() }));
  const [defaultValues] = useState(() => getEventFormValues(event, clock.getNow()));

  const form = useSchemaForm({
    schema: eventFormSchema,
    defaultValues,
    async onSubmit(fields) {
      await saveEvent({ ...idFields, ...fields });
      toast(event ? "Event saved" : "Event published");
    }
  });

  return (
    <FormScreenLayout
      form={form}
      title={event ? "Edit event" : "New event"}
      subtitle={venue?.name}
      submitLabel={event ? "Save changes" : "Publish event"}
    >
      <BoundTextField
        form={form}
        name="title"
        label="Title"
        placeholder="For example Growers of the Jura"
        maxLength={MAX_EVENT_TITLE_LENGTH}
        autoCapitalize="sentences"
      />
      <BoundChipGroup
        form={form}
        name="kind"
        label="Kind"
        options={EVENT_KINDS}
        labels={EVENT_KIND_LABELS}
      />
      <EventTimeFields
        form={form}
        minimumDate={getCopenhagenDate(clock.getNow())}
        endHint={
          event?.rsvpCount > 0
            ? `If you change the time, we e-mail ${formatCount(event.rsvpCount, "guest")}.`
            : "Past midnight? Choose the next day."
        }
      />
      <BoundTextField
        form={form}
        name="capacity"
        label="Capacity (optional)"
        placeholder="No limit"
        hint="When it's full, members can join a waiting list."
        inputMode="numeric"
        maxLength={4}
      />
      <BoundTextField
        form={form}
        name="description"
        label="Description (optional)"
        placeholder="What's on, who it's for, and what it costs"
        maxLength={MAX_EVENT_DESCRIPTION_LENGTH}
        multiline
      />
    </FormScreenLayout>
  );
}
