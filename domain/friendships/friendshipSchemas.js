import * as v from "valibot";
import { createTextSchema, idSchema } from "../common/commonSchemas.js";
import { parseMemberNumber } from "../members/memberNumber.js";

export const MAX_MEMBER_REPORT_LENGTH = 500;
const MAX_QUERY_LENGTH = 80;

const typedMemberNumberSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_QUERY_LENGTH),
  v.transform(parseMemberNumber),
  v.string("Enter a member number, like M-000123.")
);

export function isMemberSearchQuery(query) {
  return query.trim().length >= 2 || parseMemberNumber(query) !== null;
}

export const searchMembersSchema = v.object({
  query: v.pipe(
    v.string(),
    v.maxLength(MAX_QUERY_LENGTH),
    v.check(isMemberSearchQuery, "Type at least 2 letters, or a member number.")
  )
});

export const memberTargetSchema = v.object({ memberNumber: typedMemberNumberSchema });

export const friendshipReferenceSchema = v.object({ friendshipId: idSchema });

export const respondToFriendRequestSchema = v.object({
  friendshipId: idSchema,
  isAccepted: v.boolean()
});

export const setVisitSharingSchema = v.object({ shareVisits: v.boolean() });

export const reportMemberSchema = v.object({
  memberNumber: typedMemberNumberSchema,
  note: createTextSchema({
    minLength: 1,
    maxLength: MAX_MEMBER_REPORT_LENGTH,
    requiredMessage: "Tell the club what happened."
  })
});
