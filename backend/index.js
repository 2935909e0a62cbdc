import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { defineSecret, defineString } from "firebase-functions/params";
import { SIGN_IN_LIMITS } from "./auth/signInLimits.js";
import { createErrorReporter } from "./createErrorReporter.js";
import { createFunctions } from "./createFunctions.js";
import { createDatabase } from "./database/createDatabase.js";
import { createBucketFileStore } from "./images/createBucketFileStore.js";
import { createMailSender } from "./notifications/createMailSender.js";

const hmacSecret = defineSecret("HMAC_SECRET");
const smtpUrl = defineSecret("SMTP_URL");
const bugsnagApiKey = defineSecret("BUGSNAG_API_KEY");
const mailFrom = defineString("MAIL_FROM");
const contactEmail = defineString("CONTACT_EMAIL");

initializeApp();

const functions = createFunctions({
  database: createDatabase(getFirestore()),
  auth: getAuth(),
  clock: { getNow: () => new Date() },
  getHmacSecret: () => hmacSecret.value(),
  getContactEmail: () => contactEmail.value(),
  mailSender: createMailSender(() => ({ smtpUrl: smtpUrl.value(), from: mailFrom.value() })),
  fileStore: createBucketFileStore(getBucket),
  errorReporter: createErrorReporter(() => bugsnagApiKey.value()),
  signInLimits: SIGN_IN_LIMITS,
  functionOptions: {
    region: "europe-west1",
    maxInstances: 10,
    secrets: [hmacSecret, smtpUrl, bugsnagApiKey]
  }
});

// Only the image functions need Cloud Storage, so it stays out of every other cold start.
async function getBucket() {
  const { getStorage } = await import("firebase-admin/storage");
  return getStorage().bucket();
}

// An ES module must name each export. A test fails when a function is missing here.
export const {
  addReviewer,
  approveApplication,
  approvePartnerRequest,
  approveProfileChange,
  blockMember,
  cancelEvent,
  closeMemberReport,
  confirmEmailChange,
  createVenue,
  deactivateVenue,
  declinePartnerRequest,
  eraseDeletedAccount,
  exportEventCalendar,
  exportPersonalData,
  exportRedemptionsCsv,
  getImage,
  getLegalTexts,
  getServerTime,
  inviteStaff,
  joinWaitingList,
  listReviewers,
  reactivateVenue,
  recordRedemption,
  reinstateMember,
  rejectApplication,
  rejectProfileChange,
  removeFriend,
  removeReviewer,
  removeStaff,
  repairClaims,
  reportMember,
  requestDeletion,
  requestDeletionByEmail,
  requestEmailChange,
  requestSignInCode,
  resetPin,
  respondToFriendRequest,
  rsvp,
  runSweep,
  saveEvent,
  saveOffer,
  searchMembers,
  sendFriendRequest,
  sendQueuedMail,
  setClosedDates,
  setOfferStatus,
  setVenuePhoto,
  setVisitSharing,
  shareRedemptionVisit,
  submitApplication,
  submitPartnerRequest,
  submitProfileChange,
  suspendMember,
  takeDownOffer,
  unblockMember,
  updateProfile,
  updateVenue,
  uploadImage,
  verifyPin,
  verifySignInCode,
  withdrawFriendRequest,
  withdrawProfileChange
} = functions;
