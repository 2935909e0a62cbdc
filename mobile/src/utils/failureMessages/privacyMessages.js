export const PRIVACY_MESSAGES = {
  account_not_found: "No account signs in with that address.",
  data_export_limit: "You've downloaded your data 10 times today. Try again tomorrow."
};
