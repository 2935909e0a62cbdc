export const REPORT_REASONS = {
  export_too_large: "out-of-range"
};
