export const imageCallables = {};
