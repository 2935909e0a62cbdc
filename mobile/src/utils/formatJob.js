import { JOB_ROLE_LABELS } from "@fyraften/domain";

/** Returns "Chef at Salt & Siv", or "Works at Salt & Siv" for the role "other". */
export function formatJob({ jobRole, workplace }) {
  return `${jobRole === "other" ? "Works" : JOB_ROLE_LABELS[jobRole]} at ${workplace}`;
}
