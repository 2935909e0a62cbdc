export async function prepareImageAttachment() {
  return async () => {};
}
export async function deleteImages() {}
