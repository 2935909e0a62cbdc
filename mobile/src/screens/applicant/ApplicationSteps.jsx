import { formatCopenhagenDateTime } from "@fyraften/domain";
import { ProgressSteps } from "../shared/ProgressSteps";

/** The application's progress, from submission to the card. */
export function ApplicationSteps({ application }) {
  return <ProgressSteps steps={listSteps(application)} />;
}

function listSteps({ status, submittedAt, decidedAt }) {
  const formatInstant = (instant) => formatCopenhagenDateTime(new Date(instant));
  const submission = { title: "Submitted", detail: formatInstant(submittedAt), state: "done" };

  if (status === "rejected") {
    return [submission, { title: "Checked", detail: formatInstant(decidedAt), state: "failed" }];
  }
  if (status === "approved") {
    return [
      submission,
      { title: "Checked", detail: formatInstant(decidedAt), state: "done" },
      { title: "Your card", detail: "It opens here in a moment.", state: "waiting" }
    ];
  }
  return [
    submission,
    { title: "Checked by a person", detail: "We'll e-mail you the answer.", state: "waiting" },
    { title: "Your card", detail: "Offers, events and friends open with it.", state: "upcoming" }
  ];
}
