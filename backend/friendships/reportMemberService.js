import { FRIENDSHIP_LIMITS } from "@fyraften/domain";
import { consumeDailyLimit } from "../auth/rateLimitService.js";
import { createMemberReportRepository } from "../database/repositories/memberReportRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { getActiveCaller } from "../members/memberProfiles.js";
import { createMemberNotFoundError, getTargetMember } from "./targetMember.js";

export async function reportMember({ database, caller, input: { memberNumber, note }, now }) {
  await consumeDailyLimit({
    database,
    action: "memberReport",
    userId: caller.userId,
    limit: FRIENDSHIP_LIMITS.maxDailyReportCount,
    reason: "member_report_limit_reached",
    now
  });
  const reported = await getTargetMember({ database, caller, memberNumber });

  await database.runTransaction(async (transaction) => {
    const reporter = await getActiveCaller(transaction, caller);
    // A report written during the deletion job would keep the deleted member's name.
    const reportedUser = await createUserRepository(transaction).getUser(reported.id);
    if (!reportedUser) throw createMemberNotFoundError();

    await createMemberReportRepository(transaction).createReport({ reporter, reported, note, now });
  });
}
