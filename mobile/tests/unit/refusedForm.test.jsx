import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, ScrollView, TextInput } from "react-native";
import * as v from "valibot";
import { InputScrollView } from "../../src/components/base/InputScrollView";
import {
  BoundChipGroup,
  BoundTextField,
  SubmitButton
} from "../../src/components/forms/BoundFields";
import { useSchemaForm } from "../../src/hooks/useSchemaForm";
import { RequestError } from "../../src/utils/RequestError";
import { renderComponent } from "../support/renderComponent";
import { stubFieldLayout } from "../support/stubFieldLayout";
import { fillField, pressControl } from "../support/userActions";

const SCHEMA = v.object({
  kind: v.picklist(["Bar"], "Choose a kind."),
  name: v.pipe(v.string(), v.nonEmpty("Enter a name.")),
  address: v.pipe(v.string(), v.nonEmpty("Enter an address."))
});
const VALID_VALUES = { kind: "Bar", name: "Lanterne", address: "Nyhavn 1" };
const { scrollTo } = ScrollView.prototype;
const { focus } = TextInput.prototype;

function VenueForm({ defaultValues, onSubmit }) {
  const form = useSchemaForm({ schema: SCHEMA, defaultValues, onSubmit });
  return (
    <InputScrollView>
      <BoundChipGroup form={form} name="kind" label="Kind" options={["Bar"]} />
      <BoundTextField form={form} name="name" label="Name" />
      <BoundTextField form={form} name="address" label="Address" />
      <SubmitButton form={form} label="Save" />
    </InputScrollView>
  );
}

async function submitRefusedForm(values, onSubmit) {
  renderComponent(<VenueForm defaultValues={{ ...VALID_VALUES, ...values }} onSubmit={onSubmit} />);
  await pressControl("Save");
  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
}

function getFocusedLabels() {
  return focus.mock.contexts.map((input) => input.props["aria-label"]);
}

beforeEach(() => {
  jest.clearAllMocks();
  stubFieldLayout({ Kind: 112, Name: 412, Address: 712 });
});

test("an invalid form scrolls to its first error", async () => {
  await submitRefusedForm({ name: "", address: "" });

  expect(scrollTo.mock.calls).toEqual([[{ y: 400 }]]);
});

test("an invalid form focuses the input of its first error", async () => {
  await submitRefusedForm({ name: "", address: "" });

  expect(getFocusedLabels()).toEqual(["Name"]);
});

test("an invalid form announces only its first error", async () => {
  await submitRefusedForm({ name: "", address: "" });

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Name: Enter a name."]]);
});

test("no input is focused when the first error is on another control", async () => {
  await submitRefusedForm({ kind: null, name: "" });

  expect(focus).not.toHaveBeenCalled();
});

test("a field that the server refuses is focused", async () => {
  const details = { field: "address", fieldMessage: "That address is taken." };
  const refusal = new RequestError("invalid_input", "address is taken", {
    isRefusal: true,
    details
  });

  await submitRefusedForm({}, () => Promise.reject(refusal));

  expect(getFocusedLabels()).toEqual(["Address"]);
});

test("the focus moves to the next error on the next attempt, and not while typing", async () => {
  await submitRefusedForm({ name: "", address: "" });
  await fillField("Name", "Lanterne");
  await waitFor(() => expect(screen.queryByText("Enter a name.")).toBeNull());
  expect(getFocusedLabels()).toEqual(["Name"]);

  await pressControl("Save");

  await waitFor(() => expect(getFocusedLabels()).toEqual(["Name", "Address"]));
});
