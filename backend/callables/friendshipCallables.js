import {
  friendshipReferenceSchema,
  memberTargetSchema,
  reportMemberSchema,
  respondToFriendRequestSchema,
  searchMembersSchema,
  setVisitSharingSchema
} from "@fyraften/domain";
import { requireActiveMember } from "../auth/accessGuards.js";
import { blockMember, unblockMember } from "../friendships/blockService.js";
import {
  removeFriend,
  respondToFriendRequest,
  sendFriendRequest,
  withdrawFriendRequest
} from "../friendships/friendRequestService.js";
import { searchMembers } from "../friendships/memberSearchService.js";
import { reportMember } from "../friendships/reportMemberService.js";
import { setVisitSharing } from "../friendships/visitSharingService.js";

export const friendshipCallables = {
  searchMembers: defineForMembers(searchMembersSchema, searchMembers),
  sendFriendRequest: defineForMembers(memberTargetSchema, sendFriendRequest),
  respondToFriendRequest: defineForMembers(respondToFriendRequestSchema, respondToFriendRequest),
  withdrawFriendRequest: defineForMembers(friendshipReferenceSchema, withdrawFriendRequest),
  removeFriend: defineForMembers(friendshipReferenceSchema, removeFriend),
  setVisitSharing: defineForMembers(setVisitSharingSchema, setVisitSharing),
  blockMember: defineForMembers(memberTargetSchema, blockMember),
  unblockMember: defineForMembers(memberTargetSchema, unblockMember),
  reportMember: defineForMembers(reportMemberSchema, reportMember)
};

function defineForMembers(schema, handler) {
  return { schema, authorize: requireActiveMember, handler };
}
