import { ActionButton } from "./ActionButton";
import { AlertBanner } from "./AlertBanner";
import { useAnnouncement } from "./useAnnouncement";

const QUESTION = "Discard what you've entered?";

/** The footer of a sheet that was dismissed with unsaved changes. */
export function DiscardQuestion({ onDiscard, onKeepEditing }) {
  useAnnouncement(QUESTION);
  return (
    <>
      <AlertBanner tone="warning" message={QUESTION} />
      <ActionButton label="Discard" variant="danger" onPress={onDiscard} />
      <ActionButton label="Keep editing" variant="quiet" onPress={onKeepEditing} />
    </>
  );
}
