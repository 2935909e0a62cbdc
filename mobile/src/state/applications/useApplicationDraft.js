import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useServices } from "../ServicesContext";
import { useUserStorage } from "../session/SessionProvider";

const DRAFT_KEY = "applicationDraft";
const EMPTY_VALUES = { fullName: "", jobRole: null, workplace: "", photo: null, proof: null };

/**
 * The form's `initialValues`, undefined while they are read: the stored draft, or else the fields
 * of `rejectedAttempt`, which is null for a first application.
 */
export function useApplicationDraft(rejectedAttempt) {
  const userStorage = useUserStorage();
  const attemptNumber = (rejectedAttempt?.attemptNumber ?? 0) + 1;

  const { data: initialValues } = useQuery({
    queryKey: [DRAFT_KEY, attemptNumber],
    async queryFn() {
      const draft = await userStorage.getRecord(DRAFT_KEY);
      if (draft?.attemptNumber === attemptNumber) return draft.values;
      return rejectedAttempt ? getFormValues(rejectedAttempt) : EMPTY_VALUES;
    },
    staleTime: Infinity,
    gcTime: 0
  });

  return {
    initialValues,
    saveDraft: (values) => userStorage.setRecord(DRAFT_KEY, { attemptNumber, values })
  };
}

/** Returns a function that removes the draft and its photos, one of which is the uncovered proof. */
export function useDraftRemoval() {
  const { errorReporter, photos } = useServices();
  const userStorage = useUserStorage();
  return useCallback(async () => {
    await userStorage.removeRecord(DRAFT_KEY);
    await photos.deleteStoredPhotos().catch(errorReporter.reportError);
  }, [errorReporter, photos, userStorage]);
}

function getFormValues({ fullName, jobRole, workplace, photoUrl, proofUrl }) {
  return {
    fullName,
    jobRole,
    workplace,
    photo: photoUrl && { imageUrl: photoUrl },
    proof: proofUrl && { imageUrl: proofUrl }
  };
}
