export const redemptionCallables = {};
