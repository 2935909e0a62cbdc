import { fillField, pressControl } from "./userActions";

/** Opens the date or time field named `label`, and picks `value`. */
export async function pickDateTime(label, value) {
  await pressControl(new RegExp(`^${label}, `));
  await fillField(`${label} picker`, value);
}
