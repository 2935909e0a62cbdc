import { useImageUpload } from "../images/useImageUpload";
import { useServices } from "../ServicesContext";

/** Returns `saveProfile(values)`, which sends what differs from `member`: `{ isUnderReview }`. */
export function useSaveProfile(member) {
  const { functions } = useServices();
  const uploadPhoto = useImageUpload();

  return async function saveProfile({ photo, fullName, jobRole, workplace }) {
    const photoUrl = photo && (await uploadPhoto({ photo, purpose: "member_photo" }));
    if (jobRole !== member.jobRole || workplace !== member.workplace) {
      await functions.call("updateProfile", { jobRole, workplace });
    }

    const isUnderReview = fullName !== member.fullName || photoUrl !== member.photoUrl;
    if (isUnderReview) await functions.call("submitProfileChange", { fullName, photoUrl });
    return { isUnderReview };
  };
}
