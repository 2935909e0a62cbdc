import { fireEvent, screen, waitFor } from "@testing-library/react-native";

/** Waits until the control is shown and enabled, then presses it. */
export async function pressControl(name, role = "button") {
  const control = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1));
  fireEvent.press(control);
}

export function openTab(title) {
  return pressControl(new RegExp(`^${title}(,|$)`), "tab");
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
