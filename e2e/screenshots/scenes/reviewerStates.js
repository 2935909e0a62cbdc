import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { findLoginAccount } from "@fyraften/dev/fixtures/loginFixtures.js";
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

export async function captureEmptyConsole({ backend, openPhone }) {
  const phone = await openPhone();
  await phone.page.evaluate(stubCollections, {
    applications: [],
    memberReports: [],
    members: [],
    profileChanges: [],
    venues: [],
    partnerRequests: [],
    auditEntries: [],
    deletionRequests: DELETION_REQUESTS
  });
  await phone.signIn(await findLoginAccount(backend, "reviewer"));
  await phone.getText("All caught up").waitFor();
  await phone.capture("review-queue-empty");

  await phone.openTab("Members");
  await phone.getText("No members yet").waitFor();
  await phone.capture("review-members-empty");

  await pressRow(phone, "Reports");
  await phone.getText("No open reports").waitFor();
  await phone.capture("review-reports-empty");
  await phone.press("Back");

  await pressRow(phone, "New names and photos");
  await phone.getText("Nothing is waiting").waitFor();
  await phone.capture("review-profile-changes-empty");
  await phone.press("Back");

  await phone.openTab("Venues");
  await phone.getText("No partners yet").waitFor();
  await phone.capture("review-venues-empty");

  await pressRow(phone, "Partner requests");
  await phone.getText("No requests waiting").waitFor();
  await phone.capture("review-requests-empty");
  await phone.press("Back");

  await phone.openTab("Club");
  await pressRow(phone, "Deletion requests");
  await phone.getText("Overdue").waitFor();
  await phone.capture("review-deletions-each-state");
  await phone.press("Back");

  await phone.page.evaluate(stubCollections, { deletionRequests: [] });
  await pressRow(phone, "Deletion requests");
  await phone.getText("No deletion requests").waitFor();
  await phone.capture("review-deletions-empty");
  await phone.press("Back");

  await pressRow(phone, "Audit log");
  await phone.getText("Nothing logged yet").waitFor();
  await phone.capture("review-audit-log-empty");
}

export async function captureLongReport({ backend, openPhone }) {
  const member = await createMember(backend, {
    fullName: "Maria Alexandra Konstantinopoulou-Østergaard de la Cruz y Fernández Kjærsgaard"
  });
  const report = {
    id: "long-report",
    reporterName: "Christian Frederik Rosenkrantz-Gyldenstierne af Frederiksberg",
    reportedUserId: member.userId,
    reportedName: member.fullName,
    reportedMemberNumber: member.memberNumber,
    note:
      "She lent her card to a friend at the bar on Friday, and again on Saturday. When the " +
      "bartender asked about the photo, they both left without paying. I have told her twice " +
      "that it could cost the rest of us the discount.",
    status: "open",
    createdAt: "2027-01-14T22:30Z"
  };
  const phone = await openPhone();
  await phone.page.evaluate(stubCollections, { memberReports: [report] });
  await phone.signIn(await findLoginAccount(backend, "reviewer"));
  await phone.openTab("Members");
  await pressRow(phone, "Reports");
  await phone.getText(report.note).waitFor();
  await phone.capture("review-reports-long");

  await phone.press("View member");
  await phone.getButton("Suspend").waitFor();
  await phone.capture("review-member-long");
}

// Runs in the page. The demo project is never empty, so these listeners get `rowsByCollection`.
function stubCollections(rowsByCollection) {
  const { database } = window.previewServices;
  const { subscribe } = database;

  database.count = async () => 0;
  database.subscribe = (descriptor, onData, onError) => {
    const rows = rowsByCollection[descriptor.collection];
    if (!rows) return subscribe(descriptor, onData, onError);
    const timer = setTimeout(onData, 0, rows);
    return () => clearTimeout(timer);
  };
}
