import {
  FRIENDSHIP_LIMITS,
  getMemberQueryToken,
  matchesSearchQuery,
  parseMemberNumber
} from "@fyraften/domain";
import { consumeDailyLimit } from "../auth/rateLimitService.js";
import { createBlockRepository } from "../database/repositories/blockRepository.js";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { getPublicProfile } from "../members/memberProfiles.js";

const MAX_RESULT_COUNT = 10;
// A token can match more than the query does, and blocked members are dropped afterwards.
const MAX_CANDIDATE_COUNT = 30;

export async function searchMembers({ database, caller: { userId }, input, now }) {
  await consumeDailyLimit({
    database,
    action: "memberSearch",
    userId,
    limit: FRIENDSHIP_LIMITS.maxDailySearchCount,
    reason: "member_search_limit_reached",
    now
  });

  const matches = (await findMatches(database, input.query)).filter(({ id }) => id !== userId);
  const blockedIds = await createBlockRepository(database).filterBlocked(
    userId,
    matches.map(({ id }) => id)
  );
  const visibleMatches = matches.filter(({ id }) => !blockedIds.includes(id));
  return { members: visibleMatches.slice(0, MAX_RESULT_COUNT).map(getPublicProfile) };
}

async function findMatches(database, query) {
  const memberNumber = parseMemberNumber(query);
  if (memberNumber) {
    const member = await createMemberRepository(database).findByMemberNumber(memberNumber);
    return member?.status === "active" ? [member] : [];
  }

  const candidates = await createMemberRepository(database).listActiveByToken(
    getMemberQueryToken(query),
    MAX_CANDIDATE_COUNT
  );
  return candidates.filter(({ fullName }) => matchesSearchQuery(fullName, query));
}
