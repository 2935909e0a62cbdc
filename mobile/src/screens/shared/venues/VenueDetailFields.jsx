import {
  CUISINES,
  MAX_CUISINE_COUNT,
  NEIGHBOURHOODS,
  VENUE_KINDS,
  VENUE_KIND_LABELS
} from "@fyraften/domain";
import { BoundChipGroup, BoundField, BoundTextField } from "../../../components/forms/BoundFields";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { PositionField } from "../PositionField";
import { MenuUrlField } from "./MenuUrlField";

export function VenueDetailFields({ form }) {
  return (
    <>
      <BoundTextField
        form={form}
        name="name"
        label="Venue name"
        placeholder="As on the door"
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
      />
      <BoundChipGroup
        form={form}
        name="kind"
        label="Kind of venue"
        options={VENUE_KINDS}
        labels={VENUE_KIND_LABELS}
      />
      <BoundChoiceField
        form={form}
        name="cuisines"
        label="Food and drink"
        hint={`Choose up to ${MAX_CUISINE_COUNT}. Members filter by these.`}
        options={CUISINES}
        maxCount={MAX_CUISINE_COUNT}
      />
      <BoundTextField
        form={form}
        name="address"
        label="Address"
        placeholder="Street and number"
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
      />
      <BoundChoiceField
        form={form}
        name="neighbourhood"
        label="Neighbourhood"
        options={NEIGHBOURHOODS}
      />
      <BoundPositionField form={form} />
      <MenuUrlField form={form} hint="A web page or a PDF." />
    </>
  );
}

function BoundChoiceField({ options, maxCount, ...fieldProps }) {
  return (
    <BoundField {...fieldProps}>
      {(controlProps) => (
        <ChoiceField
          label={fieldProps.label}
          options={options}
          maxCount={maxCount}
          {...controlProps}
        />
      )}
    </BoundField>
  );
}

// One control edits the fields lat and lng. The schema reports a bad position on lat.
function BoundPositionField({ form }) {
  return (
    <form.api.Field name="lng">
      {(lngField) => (
        <BoundField form={form} name="lat" label="Position on the map">
          {({ value: lat, onChange: changeLat, isInvalid }) => (
            <PositionField
              value={lat === null ? null : { lat, lng: lngField.state.value }}
              isInvalid={isInvalid}
              onChange={(position) => {
                lngField.handleChange(position?.lng ?? null);
                changeLat(position?.lat ?? null);
              }}
            />
          )}
        </BoundField>
      )}
    </form.api.Field>
  );
}
