import { formatCopenhagenDateTime } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { PartnerRequestTag } from "../../shared/venues/PartnerRequestTag";
import { VenueSummaryCard } from "../../shared/venues/VenueSummaryCard";

const STATUS_TEXTS = {
  pending: {
    title: "Request sent",
    message:
      "The club reads every request by hand. We'll e-mail you, and your dashboard opens here as soon as it is approved."
  },
  declined: { title: "Not this time", message: "You can change your request and send it again." },
  approved: { title: "You're a partner", message: "Your dashboard is ready." }
};

export function PartnerRequestStatus({ request }) {
  const { title, message } = STATUS_TEXTS[request.status];
  return (
    <>
      <YStack gap={8} aria-live="polite">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="foregroundMuted">{message}</AppText>
      </YStack>
      {request.status === "declined" && (
        <ContentCard gap={4} backgroundColor="warning" borderColor="warning">
          <AppText variant="label" color="onWarning">
            The club&apos;s note
          </AppText>
          <AppText color="onWarning">{request.reviewerNote}</AppText>
        </ContentCard>
      )}
      <VenueSummaryCard venue={request} statusTag={<PartnerRequestTag status={request.status} />} />
      <AppText variant="caption" color="foregroundMuted" align="center">
        {`Sent ${formatCopenhagenDateTime(new Date(request.submittedAt))}`}
      </AppText>
    </>
  );
}
