import { JOB_ROLE_LABELS } from "@fyraften/domain";

/** The job under a colleague's name, where the application form's "Other" would say nothing. */
export function getJobLabel({ jobRole }) {
  return jobRole === "other" ? "In the trade" : JOB_ROLE_LABELS[jobRole];
}
