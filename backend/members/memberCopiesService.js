export async function syncMemberCopies() {}
