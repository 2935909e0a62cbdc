export async function seedRedemptions() {}
