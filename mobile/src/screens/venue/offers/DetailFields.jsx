import { MAX_OFFER_TEXT_LENGTH } from "@fyraften/domain";
import { BoundTextField } from "../../../components/forms/BoundFields";
import { MenuUrlField } from "../../shared/venues/MenuUrlField";

export function DetailFields({ form, venue }) {
  return (
    <>
      <BoundTextField
        form={form}
        name="description"
        label="Description (optional)"
        placeholder="What do members get?"
        maxLength={MAX_OFFER_TEXT_LENGTH}
        multiline
      />
      <BoundTextField
        form={form}
        name="terms"
        label="Terms (optional)"
        placeholder="How many guests? Any exceptions?"
        maxLength={MAX_OFFER_TEXT_LENGTH}
        multiline
      />
      <MenuUrlField
        form={form}
        hint={venue.menuUrl && "Leave it empty to show your venue's menu."}
      />
    </>
  );
}
