import { formatCopenhagenDateTime } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { ProgressSteps } from "../../shared/ProgressSteps";
import { PartnerRequestTag } from "../../shared/venues/PartnerRequestTag";
import { VenueSummaryCard } from "../../shared/venues/VenueSummaryCard";

const STATUS_TEXTS = {
  pending: {
    title: "Request sent",
    message: "The club reads every request by hand."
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
      <ContentCard>
        <ProgressSteps steps={listSteps(request)} />
      </ContentCard>
    </>
  );
}

function listSteps({ status, submittedAt, decidedAt }) {
  const formatInstant = (instant) => formatCopenhagenDateTime(new Date(instant));
  const submission = { title: "Sent", detail: formatInstant(submittedAt), state: "done" };
  if (status !== "pending") {
    const state = status === "approved" ? "done" : "failed";
    return [submission, { title: "Checked", detail: formatInstant(decidedAt), state }];
  }
  return [
    submission,
    { title: "Checked by the club", detail: "We'll e-mail you the answer.", state: "waiting" },
    { title: "Your dashboard", detail: "It opens here once you're approved.", state: "upcoming" }
  ];
}
