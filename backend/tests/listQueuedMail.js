/** Returns the `{ subject, heading, paragraphs, quote? }` of each mail queued for `account`. */
export async function listQueuedMail(backend, { email }) {
  const queuedMail = await backend.listDocuments("mailQueue");
  return queuedMail.filter(({ to }) => to === email).map(({ message }) => message);
}
