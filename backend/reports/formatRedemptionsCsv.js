import { formatCopenhagenTime, getCopenhagenDate, getRedemptionReference } from "@fyraften/domain";

const COLUMNS = [
  "Date",
  "Time",
  "Offer",
  "Member number",
  "Estimated saving (DKK)",
  "Reference",
  "Offline"
];

// Danish Excel needs the byte order mark to read UTF-8, and splits columns at semicolons.
const CSV_OPTIONS = {
  bom: true,
  delimiter: ";",
  record_delimiter: "windows",
  escape_formulas: true
};

// A spreadsheet turns a title such as "2-1", "50%" or "100 kr" into a date or a number.
const NUMERIC_TEXT_PATTERN = /^(?:kr\.?)?[\d\s.,:/%()+e-]*\d[\s.%)-]*(?:kr\.?)?$/i;

export async function formatRedemptionsCsv(redemptions) {
  const { stringify } = await import("csv-stringify/sync");
  return stringify([COLUMNS, ...redemptions.map(formatRow)], CSV_OPTIONS);
}

function formatRow({ id, redeemedAt, offerTitle, memberNumber, estSavingDkk, isOffline }) {
  return [
    getCopenhagenDate(redeemedAt),
    formatCopenhagenTime(redeemedAt),
    NUMERIC_TEXT_PATTERN.test(offerTitle) ? `'${offerTitle}` : offerTitle,
    memberNumber,
    estSavingDkk.toFixed(2).replace(".", ","),
    getRedemptionReference(id),
    isOffline ? "Yes" : "No"
  ];
}
