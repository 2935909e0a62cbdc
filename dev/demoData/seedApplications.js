import { rejectApplication } from "@fyraften/backend/applications/decisionService.js";
import { submitApplication } from "@fyraften/backend/applications/submissionService.js";
import { DAY_MS, formatCopenhagenDate, HOUR_MS } from "@fyraften/domain";
import { createAccount } from "../fixtures/accountFixtures.js";
import { uploadTestImage } from "../fixtures/imageFixtures.js";
import { TEST_LOGINS } from "../testLogins.js";
import { drawPayslip } from "./drawPayslip.js";
import { drawPortrait } from "./drawPortrait.js";

// prettier-ignore
const DANISH_MONTH_NAMES = [
  "januar", "februar", "marts", "april", "maj", "juni",
  "juli", "august", "september", "oktober", "november", "december"
];

// `ageHours` is the age of the first attempt. `isResubmitted` follows the rejection with a second.
const APPLICANTS = [
  { fullName: "Ida Vestergaard", jobRole: "waiter", workplace: "Salt & Siv", ageHours: 76 },
  { fullName: "Mateo Fernández", jobRole: "chef", workplace: "Hotel Havnelys", ageHours: 58 },
  { fullName: "Freja Holm", jobRole: "barista", workplace: "Mølle Kaffe", ageHours: 51 },
  {
    fullName: "Emre Kaplan",
    jobRole: "bartender",
    workplace: "Bar Lanterne",
    ageHours: 80,
    rejectionNote: "We couldn't read your proof. Please send a sharper photo, or a screenshot.",
    isResubmitted: true
  },
  { fullName: "Camille Moreau", jobRole: "sommelier", workplace: "Vinkælderen", ageHours: 27 },
  {
    email: TEST_LOGINS.pending.email,
    fullName: "Alberte Skov",
    jobRole: "barista",
    workplace: "Mølle Kaffe",
    ageHours: 20
  },
  { fullName: "Meera Joshi", jobRole: "manager", workplace: "Hotel Havnelys", ageHours: 6 },
  { fullName: "Linus Åkesson", jobRole: "other", workplace: "Salt & Siv", ageHours: 1 },
  {
    email: TEST_LOGINS.rejected.email,
    fullName: "Viktor Bach",
    jobRole: "chef",
    workplace: "Salt & Siv",
    ageHours: 50,
    rejectionNote: "We can't see your employer's name. Please send a proof that shows it."
  }
];

export async function seedApplications({ backend, reviewer }) {
  await Promise.all(APPLICANTS.map((applicant) => seedApplicant(backend, reviewer, applicant)));
}

async function seedApplicant(backend, reviewer, applicant) {
  const { email, ageHours, rejectionNote, isResubmitted, ...fields } = applicant;
  const caller = await createAccount(backend, { email });
  const input = { ...fields, ...(await uploadImages(backend, caller, fields)) };
  const getPastInstant = (hourCount) => new Date(backend.clock.getNow() - hourCount * HOUR_MS);

  const { applicationId } = await submitApplication({
    ...backend,
    caller,
    input,
    now: getPastInstant(ageHours)
  });
  if (rejectionNote) {
    await rejectApplication({
      ...backend,
      caller: reviewer,
      input: { applicationId, note: rejectionNote },
      now: getPastInstant(ageHours * 0.7)
    });
  }
  if (isResubmitted) {
    await submitApplication({ ...backend, caller, input, now: getPastInstant(ageHours / 2) });
  }
}

async function uploadImages(backend, account, { fullName, workplace }) {
  const payday = new Date(backend.clock.getNow() - 31 * DAY_MS);
  const monthName = DANISH_MONTH_NAMES[formatCopenhagenDate(payday, "M") - 1];
  const period = `${monthName} ${formatCopenhagenDate(payday, "yyyy")}`;

  return {
    photoUrl: await uploadTestImage(backend, account, {
      purpose: "member_photo",
      buffer: await drawPortrait(`${fullName} at ${workplace}`)
    }),
    proofUrl: await uploadTestImage(backend, account, {
      purpose: "proof",
      buffer: await drawPayslip({ fullName, workplace, period })
    })
  };
}
