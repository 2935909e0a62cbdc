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
const MAX_PAGE_COUNT = 3;

export async function searchMembers({ database, caller: { userId }, input: { query }, now }) {
  await consumeDailyLimit({
    database,
    action: "memberSearch",
    userId,
    limit: FRIENDSHIP_LIMITS.maxDailySearchCount,
    reason: "member_search_limit_reached",
    now
  });

  const memberNumber = parseMemberNumber(query);
  const members = memberNumber
    ? await searchByNumber({ database, userId, memberNumber })
    : await searchByName({ database, userId, query });
  return { members: members.map(getPublicProfile) };
}

async function searchByNumber({ database, userId, memberNumber }) {
  const member = await createMemberRepository(database).findByMemberNumber(memberNumber);
  return filterVisibleMembers(database, userId, member?.status === "active" ? [member] : []);
}

async function searchByName({ database, userId, query }) {
  const token = getMemberQueryToken(query);
  const results = [];
  let page = [];

  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    page = await createMemberRepository(database).listActiveByToken(token, {
      limit: MAX_RESULT_COUNT,
      previousMember: page.at(-1)
    });
    const matches = page.filter(({ fullName }) => matchesSearchQuery(fullName, query));
    results.push(...(await filterVisibleMembers(database, userId, matches)));
    if (results.length >= MAX_RESULT_COUNT || page.length < MAX_RESULT_COUNT) break;
  }
  return results.slice(0, MAX_RESULT_COUNT);
}

async function filterVisibleMembers(database, userId, members) {
  const blockedIds = await createBlockRepository(database).filterBlocked(
    userId,
    members.map(({ id }) => id)
  );
  return members.filter(({ id }) => id !== userId && !blockedIds.includes(id));
}
