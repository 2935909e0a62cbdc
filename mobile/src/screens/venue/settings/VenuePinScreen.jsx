import { resetPinSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import EyeOff from "lucide-react-native/icons/eye-off";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState } from "react";
import { AppText } from "../../../components/base/AppText";
import { ListRow } from "../../../components/base/ListRow";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";
import { useActiveVenue } from "../../../state/useActiveVenue";
import { RowGroup } from "../../../components/base/RowGroup";
import { FormScreenLayout } from "../../shared/FormScreenLayout";
import { FormSkeleton } from "../../shared/FormSkeleton";
import { VenueFallbackScreen } from "../../shared/venues/VenueFallbackScreen";
import { BoundPinField } from "./BoundPinField";

export function VenuePinScreen() {
  const query = useActiveVenue();
  if (!query.data) {
    return <VenueFallbackScreen title="PIN" query={query} skeleton={<FormSkeleton />} />;
  }
  return <VenuePinForm venue={query.data} />;
}

function VenuePinForm({ venue }) {
  const [isReset] = useState(venue.hasPin);
  const resetPin = useCallable("resetPin", {
    onSuccess: () => void toast("PIN saved. Tell your staff.")
  });
  const form = useSchemaForm({
    schema: resetPinSchema,
    defaultValues: { venueId: venue.id, pin: "" },
    onSubmit: resetPin.mutateAsync
  });

  return (
    <FormScreenLayout
      form={form}
      title={isReset ? "Reset the PIN" : "Choose a PIN"}
      subtitle={venue.name}
      submitLabel="Save PIN"
    >
      <AppText color="foregroundMuted">
        Staff type these 4 digits on a member&apos;s phone to confirm a discount.
      </AppText>
      <BoundPinField
        form={form}
        label="New PIN"
        hint={
          isReset
            ? "The old PIN stops working at once."
            : "Avoid repeats and runs, like 0000 or 1234."
        }
      />
      <RowGroup>
        <ListRow
          icon={UsersRound}
          title="Tell everyone on the floor"
          subtitle="They don't need the app, only the PIN."
        />
        <ListRow
          icon={EyeOff}
          title="We can't show it again"
          subtitle="Forgotten or overheard? Just reset it."
        />
      </RowGroup>
    </FormScreenLayout>
  );
}
