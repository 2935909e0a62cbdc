export const mailTriggers = {};
