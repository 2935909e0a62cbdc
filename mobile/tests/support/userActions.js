import { fireEvent, screen, waitFor } from "@testing-library/react-native";

/** Waits until the control is shown and enabled, then presses it. */
export function pressControl(name, role = "button") {
  const findControl = () => screen.queryAllByRole(role, { name, disabled: false }).at(-1);
  return pressWhenFound(findControl, `enabled ${role} named ${name}`);
}

export function pressText(text) {
  return pressWhenFound(() => screen.queryByText(text), `text ${text}`);
}

export function openTab(title) {
  return pressControl(new RegExp(`^${title}(,|$)`), "tab");
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

// Finding and pressing are one step, because a list can replace its rows at any moment. The
// queries are queryBy, since a failing getBy formats the whole tree on every poll.
function pressWhenFound(findElement, description) {
  return waitFor(() => {
    const element = findElement();
    if (!element) throw new Error(`the screen has no ${description}`);
    fireEvent.press(element);
  });
}
