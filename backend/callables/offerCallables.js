export const offerCallables = {};
