/** Presses the list row whose title is `title`. A row's name also holds its subtitle. */
export function pressRow(phone, title) {
  return phone.page.getByRole("button", { name: title }).last().click();
}
