import { AuditLogScreen } from "../../screens/reviewer/club/AuditLogScreen";
import { DeletionRequestsScreen } from "../../screens/reviewer/club/DeletionRequestsScreen";
import { MemberReportsScreen } from "../../screens/reviewer/members/MemberReportsScreen";
import { MemberReviewScreen } from "../../screens/reviewer/members/MemberReviewScreen";

export const CLUB_STACK = {
  MemberReview: { component: MemberReviewScreen },
  MemberReports: { component: MemberReportsScreen },
  DeletionRequests: { component: DeletionRequestsScreen },
  AuditLog: { component: AuditLogScreen }
};
