export async function seedVenues() {}
