import { rejectionNoteSchema } from "@fyraften/domain";
import { screen } from "@testing-library/react-native";
import { NoteSheet } from "../../src/screens/reviewer/NoteSheet";
import { renderComponent } from "../support/renderComponent";
import { fillField, pressControl } from "../support/userActions";

const NOTE = "Staff refuse this discount.";

function renderSheet() {
  const onClose = jest.fn();
  renderComponent(
    <NoteSheet
      isOpen
      title="Take down this offer?"
      label="Note"
      presets={{}}
      schema={rejectionNoteSchema}
      submitLabel="Take down offer"
      onClose={onClose}
    />
  );
  return onClose;
}

test("closing a sheet with a typed note asks first, and keeps the note", async () => {
  const onClose = renderSheet();
  await fillField("Note", NOTE);

  await pressControl("Close");
  await pressControl("Keep editing");

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue(NOTE);
});

test("a discarded note is cleared", async () => {
  renderSheet();
  await fillField("Note", NOTE);

  await pressControl("Close");
  await pressControl("Discard");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
});
