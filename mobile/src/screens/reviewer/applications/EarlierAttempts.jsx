import { formatCopenhagenDate } from "@fyraften/domain";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { ContentSection } from "../../../components/base/ContentSection";
import { useEarlierAttempts } from "../../../state/applications/useApplicationReview";
import { formatJob } from "../../../utils/formatJob";
import { joinDetails } from "../../../utils/textFormats";

export function EarlierAttempts({ application }) {
  const attempts = useEarlierAttempts(application);
  if (attempts.length === 0) return null;

  return (
    <ContentSection title="Earlier attempts">
      {attempts.map((attempt) => (
        <ContentCard key={attempt.id} gap={2} padding={12}>
          <AppText variant="caption" color="foregroundMuted">
            {joinDetails(
              `Rejected ${formatCopenhagenDate(new Date(attempt.decidedAt), "d MMM yyyy")}`,
              attempt.fullName !== application.fullName && attempt.fullName,
              formatJob(attempt)
            )}
          </AppText>
          <AppText>{attempt.reviewerNote}</AppText>
        </ContentCard>
      ))}
    </ContentSection>
  );
}
