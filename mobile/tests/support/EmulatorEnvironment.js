const { Agent } = require("node:http");
const { createRequire } = require("node:module");
const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const requireOutsideSandbox = createRequire(__filename);

// Firestore sends an empty body with each GET request, for which xhr2 would print a warning.
class NodeXmlHttpRequest extends requireOutsideSandbox("xhr2") {
  send(body) {
    super.send(body || undefined);
  }
}

// The Firestore emulator closes each connection after its response. A request on a reused one
// fails, and after two such failures in a row the SDK waits 5 to 15 s.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

// A render can block the event loop until the server has closed an idle connection, and unlike a
// phone, Node does not repeat a request that fails on one.
function fetchWithoutKeepAlive(...args) {
  const request = new Request(...args);
  request.headers.set("Connection", "close");
  return fetch(request);
}

/**
 * React Native's test environment, plus what must run in plain Node: the network, and the global
 * `backend`, which is the demo project's local backend with every fixture as a method.
 */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetwork = {
      fetch: fetchWithoutKeepAlive,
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
