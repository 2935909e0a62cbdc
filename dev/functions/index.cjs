const { createFunctions } = require("@fyraften/backend/createFunctions.js");
const { initializeApp } = require("firebase-admin/app");
const { createDevDependencies } = require("../backend/createDevDependencies.js");
const { createDevClock } = require("../createDevClock.js");

const RELAXED_SEND_LIMITS = {
  resendIntervalMs: 0,
  maxHourlySendsPerAddress: 1000,
  maxHourlySendsPerIp: 100000
};

const dependencies = createDevDependencies({
  app: initializeApp({ projectId: process.env.GCLOUD_PROJECT }),
  clock: createDevClock(Number(process.env.CLOCK_OFFSET_MS ?? 0))
});

module.exports = createFunctions({
  ...dependencies,
  signInLimits: {
    ...dependencies.signInLimits,
    getOverrides: (email) => (email.endsWith("@fyraften.test") ? RELAXED_SEND_LIMITS : {})
  }
});
