import { DAY_MS, DomainError, FRIENDSHIP_LIMITS } from "@fyraften/domain";
import { consumeDailyLimit } from "../auth/rateLimitService.js";
import { createBlockRepository } from "../database/repositories/blockRepository.js";
import {
  createFriendshipRepository,
  getFriendshipId
} from "../database/repositories/friendshipRepository.js";
import { findActiveMember, getActiveCaller } from "../members/memberProfiles.js";
import { buildSide, listSharedVisits } from "./friendshipCopiesService.js";
import { createMemberNotFoundError, getTargetMember } from "./targetMember.js";

const { declineCooldownDays, maxDailyRequestCount, maxFriendCount } = FRIENDSHIP_LIMITS;

export async function sendFriendRequest({ database, caller, input, now }) {
  const requesterId = caller.userId;
  await consumeDailyLimit({
    database,
    action: "friendRequest",
    userId: requesterId,
    limit: maxDailyRequestCount,
    reason: "friend_request_limit_reached",
    now
  });
  await requireFriendCapacity(database, requesterId, "friend_limit_reached");
  const { id: addresseeId } = await getTargetMember({ database, caller, ...input });
  const friendshipId = getFriendshipId(requesterId, addresseeId);

  await database.runTransaction(async (transaction) => {
    const friendships = createFriendshipRepository(transaction);
    const [requester, addressee, isBlocked, friendship] = await Promise.all([
      getActiveCaller(transaction, caller),
      findActiveMember(transaction, addresseeId),
      createBlockRepository(transaction).isBlockedPair(requesterId, addresseeId),
      friendships.getFriendship(friendshipId)
    ]);
    if (!addressee || isBlocked) throw createMemberNotFoundError();
    if (friendship) requireReplaceable(friendship, requesterId, now);

    await friendships.saveFriendship({
      requesterId,
      addresseeId,
      status: "pending",
      sides: { [requesterId]: buildSide(requester), [addresseeId]: buildSide(addressee) },
      createdAt: now
    });
  });
  return { friendshipId };
}

export async function respondToFriendRequest({ database, caller, input, now }) {
  const status = input.isAccepted ? "accepted" : "declined";

  await database.runTransaction(async (transaction) => {
    const friendships = createFriendshipRepository(transaction);
    const friendship = await friendships.getFriendship(input.friendshipId);
    if (friendship?.addresseeId !== caller.userId) throw createRequestNotFoundError(input);
    if (friendship.status === status) return;
    if (friendship.status !== "pending") throw createRequestNotFoundError(input);
    if (status === "declined") {
      return friendships.saveFriendship({ ...friendship, status, declinedAt: now });
    }

    const addressee = await getActiveCaller(transaction, caller);
    const requester = await findActiveMember(transaction, friendship.requesterId);
    if (!requester) throw createRequestNotFoundError(input);
    await requireFriendCapacity(transaction, addressee.id, "friend_limit_reached");
    await requireFriendCapacity(transaction, requester.id, "other_friend_limit_reached");

    const sides = {};
    for (const member of [requester, addressee]) {
      sides[member.id] = buildSide(member, await listSharedVisits(database, member));
    }
    await friendships.saveFriendship({ ...friendship, status, sides });
  });
}

export function withdrawFriendRequest({ database, caller, input }) {
  return deleteFriendshipIf(
    { database, ...input },
    ({ status, requesterId }) => status === "pending" && requesterId === caller.userId
  );
}

export function removeFriend({ database, caller, input }) {
  return deleteFriendshipIf(
    { database, ...input },
    ({ status, pairUserIds }) => status === "accepted" && pairUserIds.includes(caller.userId)
  );
}

// The answer is the same whether or not anything is deleted, so it reveals nobody's friendships.
function deleteFriendshipIf({ database, friendshipId }, canDelete) {
  return database.runTransaction(async (transaction) => {
    const friendships = createFriendshipRepository(transaction);
    const friendship = await friendships.getFriendship(friendshipId);
    if (friendship && canDelete(friendship)) await friendships.deleteFriendship(friendshipId);
  });
}

function requireReplaceable({ status, requesterId, declinedAt }, userId, now) {
  if (status === "accepted") throw new DomainError("already_friends", "status is accepted");
  const isOwnRequest = requesterId === userId;
  if (status === "pending") {
    const reason = isOwnRequest ? "friend_request_already_sent" : "friend_request_already_received";
    throw new DomainError(reason, "status is pending");
  }

  const retryAt = new Date(declinedAt.getTime() + declineCooldownDays * DAY_MS);
  if (isOwnRequest && now < retryAt) {
    throw new DomainError(
      "friend_request_cooldown",
      `declinedAt is less than ${declineCooldownDays} days ago`,
      { retryAt: retryAt.toISOString() }
    );
  }
}

async function requireFriendCapacity(store, userId, reason) {
  const friendCount = await createFriendshipRepository(store).countFriends(userId);
  if (friendCount < maxFriendCount) return;
  throw new DomainError(reason, `friendCount has reached the limit ${maxFriendCount}`);
}

function createRequestNotFoundError({ friendshipId }) {
  return new DomainError("not_found", `${friendshipId} is not a pending request to the caller`);
}
