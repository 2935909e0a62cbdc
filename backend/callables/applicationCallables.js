export const applicationCallables = {};
