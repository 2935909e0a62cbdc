// Each signs in by e-mailed code; the code arrives in the local inbox.
export const TEST_LOGINS = {
  member: { email: "freja@fyraften.test", label: "Member" },
  friend: { email: "jonas@fyraften.test", label: "Member, Freja's friend" },
  venueStaff: { email: "lanterne@fyraften.test", label: "Venue staff" },
  manager: { email: "manager@fyraften.test", label: "Member who runs two venues" },
  reviewer: { email: "reviewer@fyraften.test", label: "Reviewer" },
  pending: { email: "pending@fyraften.test", label: "Waiting applicant" },
  rejected: { email: "rejected@fyraften.test", label: "Rejected applicant" },
  suspended: { email: "suspended@fyraften.test", label: "Suspended member" },
  newcomer: { email: "new@fyraften.test", label: "New person" }
};

export const DEMO_PIN = "2719";
