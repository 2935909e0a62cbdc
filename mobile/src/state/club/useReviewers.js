import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallable } from "../queries/useCallable";
import { useServices } from "../ServicesContext";
import { useAccount } from "../session/SessionProvider";

const REVIEWERS_KEY = ["reviewers"];

// User documents are private, so the list comes from a callable and not from a listener.
export function useReviewers() {
  const { functions } = useServices();
  return useQuery({
    queryKey: REVIEWERS_KEY,
    queryFn: async () => (await functions.call("listReviewers")).reviewers
  });
}

export function useReviewerAddition() {
  const queryClient = useQueryClient();
  return useCallable("addReviewer", {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REVIEWERS_KEY })
  });
}

export function useReviewerRemoval({ onSuccess }) {
  const queryClient = useQueryClient();
  const { userId } = useAccount();
  return useCallable("removeReviewer", {
    async onSuccess(_, { reviewerUserId }) {
      onSuccess();
      // A reviewer who stepped down may no longer read the list.
      if (reviewerUserId !== userId)
        await queryClient.invalidateQueries({ queryKey: REVIEWERS_KEY });
    }
  });
}
