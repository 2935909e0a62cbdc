const { createRequire } = require("node:module");
const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const requireOutsideSandbox = createRequire(__filename);

// Firestore sends an empty body with each GET request, for which xhr2 would print a warning.
class NodeXmlHttpRequest extends requireOutsideSandbox("xhr2") {
  send(body) {
    super.send(body || undefined);
  }
}

/**
 * React Native's test environment, plus what must run in plain Node: the network, and the global
 * `backend`, which is the demo project's local backend with every fixture as a method.
 */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetwork = {
      fetch,
      Headers,
      Request,
      Response,
      XMLHttpRequest: NodeXmlHttpRequest
    };
  }

  async setup() {
    await super.setup();
    const { connectFixtureBackend } = requireOutsideSandbox(
      "@fyraften/dev/fixtures/connectFixtureBackend.js"
    );
    this.global.backend = await connectFixtureBackend();
  }

  async teardown() {
    await this.global.backend?.close();
    await super.teardown();
  }
};
