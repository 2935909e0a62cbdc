const { availableParallelism } = require("node:os");

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/tests/support/EmulatorEnvironment.js",
    testMatch: ["<rootDir>/tests/**/*.test.{js,jsx}"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      "/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@react-navigation|standard-navigation|tamagui|@tamagui|firebase|@firebase|@shopify/flash-list|supercluster|kdbush)/)",
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/"
    ],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/tests/support/setupModules.js"
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupEachTest.js"]
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: "2GB",
  testTimeout: 180_000,
  // Firebase keeps idle connections open for about 45 s.
  forceExit: true
};
