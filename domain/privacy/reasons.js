export const PRIVACY_REASONS = {
  account_not_found: "not-found",
  data_export_limit: "resource-exhausted"
};
