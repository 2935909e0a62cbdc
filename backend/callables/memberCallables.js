export const memberCallables = {};
