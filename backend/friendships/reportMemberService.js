import { FRIENDSHIP_LIMITS } from "@fyraften/domain";
import { consumeDailyLimit } from "../auth/rateLimitService.js";
import { createMemberReportRepository } from "../database/repositories/memberReportRepository.js";
import { getActiveCaller } from "../members/memberProfiles.js";
import { getTargetMember } from "./targetMember.js";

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
    await createMemberReportRepository(transaction).createReport({ reporter, reported, note, now });
  });
}
