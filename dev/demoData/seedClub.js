export async function seedClub() {}
