export const REPORT_MESSAGES = {
  export_too_large: "That is too many redemptions for one file. Export fewer days at a time."
};
