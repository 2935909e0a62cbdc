import { newReviewerSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { ContentSection } from "../../../components/base/ContentSection";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { RowGroup } from "../../../components/base/RowGroup";
import { useReviewerAddition } from "../../../state/club/useReviewers";
import { EmailSheet } from "../../shared/EmailSheet";
import { PeopleSkeleton } from "../../shared/PeopleSkeleton";
import { ReviewerRow } from "./ReviewerRow";

export function ReviewersSection({ query }) {
  const reviewers = query.data;
  const addition = useReviewerAddition();
  const [isAdding, setIsAdding] = useState(false);

  async function addReviewer({ email }) {
    await addition.mutateAsync({ email });
    toast(`${email} is now a reviewer`);
  }

  return (
    <ContentSection
      title="Reviewers"
      trailing={
        <ActionButton
          label="Add"
          aria-label="Add a reviewer"
          icon={Plus}
          variant="quiet"
          isCompact
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {query.isPending && <PeopleSkeleton />}
      {!reviewers && <FailureBanner error={query.error} onRetry={() => query.refetch()} />}
      {reviewers && (
        <RowGroup>
          {reviewers.map((reviewer) => (
            <ReviewerRow
              key={reviewer.userId}
              reviewer={reviewer}
              isLastReviewer={reviewers.length === 1}
            />
          ))}
        </RowGroup>
      )}
      <EmailSheet
        isOpen={isAdding}
        title="Add a reviewer"
        message="A reviewer sees every application and its proof, and can suspend members and change venues. We tell them by e-mail."
        schema={newReviewerSchema}
        submitLabel="Add reviewer"
        onClose={() => setIsAdding(false)}
        onSubmit={addReviewer}
      />
    </ContentSection>
  );
}
