import { formatCopenhagenDateTime } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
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
  useAnnouncement(`Your request is ${request.status}.`);
  return (
    <>
      <YStack gap={8}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="foregroundMuted">{message}</AppText>
      </YStack>
      {request.status === "declined" && (
        <AlertBanner tone="warning" title="The club's note" message={request.reviewerNote} />
      )}
      <VenueSummaryCard venue={request} statusTag={<PartnerRequestTag status={request.status} />} />
      <AppText variant="caption" color="foregroundMuted" align="center">
        {`Sent ${formatCopenhagenDateTime(new Date(request.submittedAt))}`}
      </AppText>
    </>
  );
}
