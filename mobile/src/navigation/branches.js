import { ApplicantHomeScreen } from "../screens/applicant/ApplicantHomeScreen";
import { SigningInScreen } from "../screens/auth/SigningInScreen";
import { WelcomeScreen } from "../screens/auth/WelcomeScreen";
import { SuspendedScreen } from "../screens/member/SuspendedScreen";
import { PartnerRequestScreen } from "../screens/venue/joining/PartnerRequestScreen";
import { MemberTabs } from "./MemberTabs";
import { ReviewerTabs } from "./ReviewerTabs";
import { ACCOUNT_STACK } from "./stacks/accountStack";
import { APPLICANT_STACK, APPLICATION_REVIEW_STACK } from "./stacks/applicationStacks";
import { AUTH_STACK } from "./stacks/authStack";
import { CLUB_STACK } from "./stacks/clubStack";
import { MEMBER_EVENT_STACK, VENUE_EVENT_STACK } from "./stacks/eventStacks";
import { FRIEND_STACK } from "./stacks/friendStack";
import { LEGAL_STACK } from "./stacks/legalStack";
import { OFFER_STACK } from "./stacks/offerStack";
import { EDIT_PROFILE_STACK, PROFILE_REVIEW_STACK } from "./stacks/profileStacks";
import { REDEMPTION_STACK } from "./stacks/redemptionStack";
import { VENUE_OFFER_STACK } from "./stacks/venueOfferStack";
import {
  PARTNER_REQUEST_STACK,
  VENUE_REVIEW_STACK,
  VENUE_SETTINGS_STACK
} from "./stacks/venueStacks";
import { VenueTabs } from "./VenueTabs";

const SIGNED_IN_STACK = { ...ACCOUNT_STACK, ...EDIT_PROFILE_STACK, ...LEGAL_STACK };

/** Each branch maps route names to `{ component, options? }`, and opens on its first route. */
export const BRANCHES = {
  signedOut: { Welcome: { component: WelcomeScreen }, ...AUTH_STACK, ...LEGAL_STACK },
  signingIn: { SigningIn: { component: SigningInScreen } },
  applicant: {
    ApplicantHome: { component: ApplicantHomeScreen },
    ...APPLICANT_STACK,
    ...SIGNED_IN_STACK
  },
  suspended: { Suspended: { component: SuspendedScreen }, ...SIGNED_IN_STACK },
  member: {
    MemberTabs: { component: MemberTabs },
    ...OFFER_STACK,
    ...REDEMPTION_STACK,
    ...MEMBER_EVENT_STACK,
    ...FRIEND_STACK,
    ...SIGNED_IN_STACK
  },
  partnerRequest: {
    PartnerRequest: { component: PartnerRequestScreen },
    ...PARTNER_REQUEST_STACK,
    ...SIGNED_IN_STACK
  },
  venue: {
    VenueTabs: { component: VenueTabs },
    ...VENUE_OFFER_STACK,
    ...VENUE_EVENT_STACK,
    ...VENUE_SETTINGS_STACK,
    ...SIGNED_IN_STACK
  },
  reviewer: {
    ReviewerTabs: { component: ReviewerTabs },
    ...APPLICATION_REVIEW_STACK,
    ...VENUE_REVIEW_STACK,
    ...PROFILE_REVIEW_STACK,
    ...CLUB_STACK,
    ...SIGNED_IN_STACK
  }
};

const MEMBERSHIP_BRANCH_NAMES = { active: "member", suspended: "suspended" };

export function getBranchName({ status, account, view }) {
  if (status !== "signedIn") return status;
  if (view.kind !== "membership") return view.kind;
  return MEMBERSHIP_BRANCH_NAMES[account.access.memberStatus] ?? "applicant";
}
