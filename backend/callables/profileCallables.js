export const profileCallables = {};
