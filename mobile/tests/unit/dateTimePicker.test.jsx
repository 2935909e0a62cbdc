import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateTimePrompt } from "../../src/components/forms/DateTimePrompt";
import { DateTimePicker } from "../../src/services/DateTimePicker";
import { createTestDevice } from "../support/createTestDevice";
import { renderComponent } from "../support/renderComponent";

jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({})
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({})
);

const isAndroid = Platform.OS === "android";
const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
jest.spyOn(DateTimePickerAndroid, "dismiss").mockResolvedValue(true);

function getShownDate() {
  return isAndroid ? openDialog.mock.lastCall[0].value : new Date(screen.root.props.date);
}

function pickDate(date) {
  if (isAndroid) openDialog.mock.lastCall[0].onValueChange({}, date);
  else screen.root.props.onChange({ nativeEvent: { timestamp: date.getTime() } });
}

function renderPicker(props) {
  return render(<DateTimePicker onChange={() => {}} onDismiss={() => {}} {...props} />);
}

beforeEach(() => openDialog.mockClear());

test("the picker opens on the wall-clock time of its value", () => {
  renderPicker({ mode: "time", value: "22:30" });

  expect([getShownDate().getHours(), getShownDate().getMinutes()]).toEqual([22, 30]);
});

test.each([
  ["date", "2027-01-15", "2027-03-28"],
  ["time", "18:00", "00:05"]
])("a picked %s is reported as wall-clock text", (mode, value, expectedValue) => {
  const onChange = jest.fn();
  renderPicker({ mode, value, onChange });

  pickDate(new Date(2027, 2, 28, 0, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test("a render does not reopen Android's dialog", () => {
  renderPicker({ mode: "time", value: "18:00" });

  screen.rerender(
    <DateTimePicker mode="time" value="18:00" onChange={() => {}} onDismiss={() => {}} />
  );

  expect(openDialog).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("Done saves the first allowed date when the value is before it", () => {
  const onChange = jest.fn();
  renderComponent(
    <DateTimePrompt
      label="Start"
      mode="date"
      value="2027-01-02"
      minimumDate="2027-01-15"
      onChange={onChange}
      onClose={() => {}}
    />,
    createTestDevice({ dateTimePicker: { Picker: () => null, isDialog: false } })
  );

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onChange).toHaveBeenCalledWith("2027-01-15");
});
