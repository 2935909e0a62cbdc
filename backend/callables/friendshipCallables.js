import {
  friendshipReferenceSchema,
  memberTargetSchema,
  reportMemberSchema,
  respondToFriendRequestSchema,
  searchMembersSchema,
  setVisitSharingSchema
} from "@fyraften/domain";
import { requireActiveMember } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadBlockService = () => import("../friendships/blockService.js");
const loadFriendRequestService = () => import("../friendships/friendRequestService.js");
const loadMemberSearchService = () => import("../friendships/memberSearchService.js");
const loadReportMemberService = () => import("../friendships/reportMemberService.js");
const loadVisitSharingService = () => import("../friendships/visitSharingService.js");

export const friendshipCallables = {
  searchMembers: {
    schema: searchMembersSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadMemberSearchService, "searchMembers")
  },
  sendFriendRequest: {
    schema: memberTargetSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadFriendRequestService, "sendFriendRequest")
  },
  respondToFriendRequest: {
    schema: respondToFriendRequestSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadFriendRequestService, "respondToFriendRequest")
  },
  withdrawFriendRequest: {
    schema: friendshipReferenceSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadFriendRequestService, "withdrawFriendRequest")
  },
  removeFriend: {
    schema: friendshipReferenceSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadFriendRequestService, "removeFriend")
  },
  setVisitSharing: {
    schema: setVisitSharingSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadVisitSharingService, "setVisitSharing")
  },
  blockMember: {
    schema: memberTargetSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadBlockService, "blockMember")
  },
  unblockMember: {
    schema: memberTargetSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadBlockService, "unblockMember")
  },
  reportMember: {
    schema: reportMemberSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadReportMemberService, "reportMember")
  }
};
