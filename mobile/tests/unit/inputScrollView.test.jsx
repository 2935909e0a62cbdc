import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { InputScrollView } from "../../src/components/base/InputScrollView";
import { TextField } from "../../src/components/forms/TextField";
import { renderComponent } from "../support/renderComponent";

/** Focuses a 50-point field at `y`, then shortens the list to 300 points. Returns its scrollTo. */
function openKeyboard({ y, isFocused = true }) {
  renderComponent(
    <InputScrollView testID="form">
      <TextField label="Terms" />
    </InputScrollView>
  );
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  scrollTo.mockClear();
  const target = {
    isFocused: () => isFocused,
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, y, 350, 50)
  };

  fireEvent(screen.getByLabelText("Terms"), "focus", { target });
  fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height: 300 } } });
  return scrollTo;
}

test("a field that the keyboard covers is scrolled into view with room for its error", () => {
  expect(openKeyboard({ y: 500 })).toHaveBeenCalledWith({ y: 290 });
});

test("a field that stays visible is not scrolled", () => {
  expect(openKeyboard({ y: 100 })).not.toHaveBeenCalled();
});

test("a field that has lost focus is not scrolled", () => {
  expect(openKeyboard({ y: 500, isFocused: false })).not.toHaveBeenCalled();
});
