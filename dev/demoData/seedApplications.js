export async function seedApplications() {}
