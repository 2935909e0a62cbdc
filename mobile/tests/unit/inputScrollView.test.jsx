import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { InputScrollView } from "../../src/components/base/InputScrollView";
import { TextField } from "../../src/components/forms/TextField";
import { renderComponent } from "../support/renderComponent";
import { stubFieldLayout } from "../support/stubFieldLayout";

const { scrollTo } = ScrollView.prototype;
const { focus, isFocused } = TextInput.prototype;

async function renderFields(yByLabel, children) {
  stubFieldLayout(yByLabel);
  renderComponent(<InputScrollView testID="form">{children}</InputScrollView>);
  await act(async () => {});
}

async function focusTerms() {
  await act(async () => fireEvent(screen.getByLabelText("Terms"), "focus"));
}

/** Shortens the scroll view to 300 points. */
async function openKeyboard() {
  await act(async () => {
    fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height: 300 } } });
  });
}

function getFocusedLabels() {
  return focus.mock.contexts.map((input) => input.props["aria-label"]);
}

beforeEach(() => {
  jest.clearAllMocks();
  isFocused.mockReturnValue(true);
});

test("a field that the keyboard covers is scrolled into view with room for its error", async () => {
  await renderFields({ Terms: 500 }, <TextField label="Terms" />);
  await focusTerms();

  await openKeyboard();

  expect(scrollTo).toHaveBeenCalledWith({ y: 290 });
});

test("a field that stays visible is not scrolled", async () => {
  await renderFields({ Terms: 100 }, <TextField label="Terms" />);
  await focusTerms();

  await openKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

test("a field that has lost focus is not scrolled", async () => {
  isFocused.mockReturnValue(false);
  await renderFields({ Terms: 500 }, <TextField label="Terms" />);
  await focusTerms();

  await openKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

test("a covered field that gains focus while the keyboard is open is scrolled into view", async () => {
  await renderFields({ Terms: 500 }, <TextField label="Terms" />);
  await openKeyboard();

  await focusTerms();

  expect(scrollTo).toHaveBeenCalledWith({ y: 290 });
});

test("a field above another has a next key that keeps the keyboard open", async () => {
  await renderFields(
    { Name: 0, Address: 100 },
    <>
      <TextField label="Name" />
      <TextField label="Address" />
    </>
  );

  expect(screen.getByLabelText("Name").props).toMatchObject({
    enterKeyHint: "next",
    submitBehavior: "submit"
  });
});

test("the next key focuses the nearest field below, whatever the order of mounting", async () => {
  await renderFields(
    { Name: 0, Address: 100, Terms: 200 },
    <>
      <TextField label="Name" />
      <TextField label="Terms" />
      <TextField label="Address" />
    </>
  );

  fireEvent(screen.getByLabelText("Name"), "submitEditing");

  expect(getFocusedLabels()).toEqual(["Address"]);
});

test("the last field has a done key", async () => {
  await renderFields(
    { Name: 0, Address: 100 },
    <>
      <TextField label="Name" />
      <TextField label="Address" />
    </>
  );

  expect(screen.getByLabelText("Address")).toHaveProp("returnKeyType", "done");
  expect(screen.getByLabelText("Address")).not.toHaveProp("enterKeyHint");
});

test("a multiline field keeps its return key for new lines", async () => {
  await renderFields(
    { Terms: 0, Menu: 100 },
    <>
      <TextField label="Terms" multiline />
      <TextField label="Menu" />
    </>
  );

  expect(screen.getByLabelText("Terms")).not.toHaveProp("submitBehavior");
});
