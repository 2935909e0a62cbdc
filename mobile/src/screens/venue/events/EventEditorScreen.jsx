import {
  EVENT_KIND_LABELS,
  EVENT_KINDS,
  eventFormSchema,
  getCopenhagenDate,
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_TITLE_LENGTH
} from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { DiscardChangesSheet } from "../../../components/base/ConfirmSheet";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import {
  BoundChipGroup,
  BoundTextField,
  SubmitButton
} from "../../../components/forms/BoundFields";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useVenueEventActions } from "../../../state/events/useEventActions";
import { useServices } from "../../../state/ServicesContext";
import { useActiveVenueId } from "../../../state/useActiveVenue";
import { formatCount } from "../../../utils/textFormats";
import { useCloseScreen } from "../../shared/useCloseScreen";
import { getEventFormValues } from "./eventFormValues";
import { EventTimeFields } from "./EventTimeFields";

/** Edits `route.params.event`, or creates an event without it. */
export function EventEditorScreen({ navigation, route }) {
  const event = route.params?.event;
  const { clock, createUuid, haptics } = useServices();
  const closeScreen = useCloseScreen();
  const { saveEvent } = useVenueEventActions(useActiveVenueId());
  const [identity] = useState(() => (event ? { eventId: event.id } : { clientId: createUuid() }));
  const [defaultValues] = useState(() => getEventFormValues(event, clock.getNow()));

  const form = useSchemaForm({
    schema: eventFormSchema,
    defaultValues,
    async onSubmit(fields) {
      await saveEvent({ ...identity, ...fields });
      haptics.playSuccess();
      toast(event ? "Event saved" : "Event published");
      guard.allowLeaving();
      closeScreen();
    }
  });
  const guard = useDiscardGuard(useStore(form.api.store, (state) => !state.isDefaultValue));

  return (
    <ScreenLayout
      title={event ? "Edit event" : "New event"}
      onBack={navigation.goBack}
      footer={
        <SubmitButton
          form={form}
          hasErrorSummary
          label={event ? "Save changes" : "Publish event"}
        />
      }
    >
      <BoundTextField
        form={form}
        name="title"
        label="Title"
        placeholder="For example Growers of the Jura"
        maxLength={MAX_EVENT_TITLE_LENGTH}
        autoCapitalize="sentences"
        enterKeyHint="done"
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
        label="Capacity"
        placeholder="No limit"
        hint="When it's full, members can join a waiting list."
        inputMode="numeric"
        maxLength={4}
        enterKeyHint="done"
      />
      <BoundTextField
        form={form}
        name="description"
        label="Description"
        placeholder="What's on, who it's for, and what it costs"
        maxLength={MAX_EVENT_DESCRIPTION_LENGTH}
        multiline
      />
      <DiscardChangesSheet {...guard.sheetProps} />
    </ScreenLayout>
  );
}
