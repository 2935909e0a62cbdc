export const eventCallables = {};
