import { formatCopenhagenDateTime } from "@fyraften/domain";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { ContentCard } from "../../../components/base/ContentCard";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { ProgressSteps } from "../../shared/ProgressSteps";
import { PartnerRequestTag } from "../../shared/venues/PartnerRequestTag";
import { VenueSummaryCard } from "../../shared/venues/VenueSummaryCard";

export function PartnerRequestStatus({ request }) {
  useAnnouncement(`Your request is ${request.status}.`);
  return (
    <>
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
