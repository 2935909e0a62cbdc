import { createBlockRepository } from "../database/repositories/blockRepository.js";
import { findActiveMember, getPublicProfile } from "../members/memberProfiles.js";

/** Brings the blocks on `userId` in line with that member's profile and status. */
export async function syncBlockCopies({ database, userId }) {
  for (const listedBlock of await createBlockRepository(database).listByBlocked(userId)) {
    await database.runTransaction(async (transaction) => {
      const blocks = createBlockRepository(transaction);
      const member = await findActiveMember(transaction, userId);
      const block = await blocks.getBlock(listedBlock);
      if (block) await blocks.saveBlock({ ...block, profile: member && getPublicProfile(member) });
    });
  }
}
