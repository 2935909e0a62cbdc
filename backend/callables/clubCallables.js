export const clubCallables = {};
