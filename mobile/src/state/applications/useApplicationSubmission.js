import { useImageUpload } from "../images/useImageUpload";
import { useServices } from "../ServicesContext";
import { useDraftRemoval } from "./useApplicationDraft";

const FORM_FIELD_NAMES = { photoUrl: "photo", proofUrl: "proof" };

/** Returns a function that uploads the form's images, then submits the application. */
export function useApplicationSubmission() {
  const { functions } = useServices();
  const uploadPhoto = useImageUpload();
  const removeDraft = useDraftRemoval();

  return async function submitApplication({ photo, proof, ...fields }) {
    const [photoUrl, proofUrl] = await Promise.all([
      uploadPhoto({ photo, purpose: "member_photo" }).catch((error) =>
        throwForField(error, "photo")
      ),
      uploadPhoto({ photo: proof, purpose: "proof", redactions: proof.redactions }).catch((error) =>
        throwForField(error, "proof")
      )
    ]);
    await functions
      .call("submitApplication", { ...fields, photoUrl, proofUrl })
      .catch((error) => throwForField(error, FORM_FIELD_NAMES[error.details?.field]));
    await removeDraft();
  };
}

// A refusal about an image is shown beside that image's form field.
function throwForField(error, field) {
  if (error.isRefusal && field) error.details = { ...error.details, field };
  throw error;
}
