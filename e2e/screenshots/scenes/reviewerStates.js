import { createAccountEmailRepository } from "@fyraften/backend/database/repositories/accountEmailRepository.js";
import { TEST_LOGINS } from "@fyraften/dev/testLogins.js";
import { pressRow } from "../../support/pressRow.js";

const DELETION_REQUESTS = [
  ["2027-01-15T18:58Z", "2027-02-14T18:58Z", null, null],
  ["2027-01-15T09:12Z", "2027-02-14T09:12Z", null, "2027-01-15T18:00Z"],
  ["2027-01-08T21:40Z", "2027-02-07T21:40Z", "2027-01-08T21:41Z", null],
  ["2026-12-01T10:00Z", "2026-12-31T10:00Z", null, "2027-01-15T18:00Z"]
].map(([requestedAt, deadlineAt, completedAt, lastFailedAt]) => ({
  id: requestedAt,
  requestedAt,
  deadlineAt,
  completedAt,
  lastFailedAt
}));

/**
 * Opens the console with each collection answered from `rowsByCollection`, because the demo project
 * is never empty. A collection that is not listed stays loading, and "failure" fails its listener.
 */
async function openStubbedConsole({ backend, openPhone }, rowsByCollection) {
  const phone = await openPhone();
  await phone.page.evaluate((rowsByCollection) => {
    const { database } = window.previewServices;
    const { subscribe } = database;
    database.count = async () => 0;
    database.subscribe = (descriptor, onData, onError) => {
      if (!descriptor.collection) return subscribe(descriptor, onData, onError);
      const rows = rowsByCollection[descriptor.collection];
      if (rows === "failure") setTimeout(onError, 0, { reason: "unavailable" });
      else if (rows) setTimeout(onData, 0, rows);
      return () => {};
    };
  }, rowsByCollection);
  const userId = await createAccountEmailRepository(backend.database).findUserId(
    TEST_LOGINS.reviewer.email
  );
  await phone.signIn({ userId });
  return phone;
}

export async function captureEmptyConsole(scene) {
  const phone = await openStubbedConsole(scene, {
    applications: [],
    memberReports: [],
    members: "failure",
    deletionRequests: DELETION_REQUESTS
  });
  await phone.getText("All caught up").waitFor();
  await phone.capture("review-queue-empty");

  await phone.openTab("Members");
  await phone.getButton("Try again").waitFor();
  await phone.capture("review-members-failed");

  await pressRow(phone, "Reports");
  await phone.getText("No open reports").waitFor();
  await phone.capture("review-reports-empty");
  await phone.press("Back");

  await phone.openTab("Club");
  await pressRow(phone, "Deletion requests");
  await phone.getText("Overdue").waitFor();
  await phone.capture("review-deletions-each-state");
  await phone.press("Back");

  await pressRow(phone, "Audit log");
  await phone.capture("review-audit-log-loading");
}
