import {
  startBugsnagServer,
  TEST_BUGSNAG_API_KEY
} from "@fyraften/dev/standIns/startBugsnagServer";
import NetInfo from "@react-native-community/netinfo";
import { waitFor } from "@testing-library/react-native";
import { createErrorReporter } from "../../src/services/createErrorReporter";
import { connectServices } from "../support/connectServices";
import { createTestDevice } from "../support/createTestDevice";

// The native modules under the real Bugsnag client.
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("expo-file-system", () => ({
  Paths: { cache: { uri: "file:///cache" } },
  File: class {},
  Directory: class {
    exists = true;
    list = () => [];
  }
}));

const PIN = "8350";
let server;
let errorReporter;

beforeEach(async () => {
  server = await startBugsnagServer();
  errorReporter = createErrorReporter({
    apiKey: TEST_BUGSNAG_API_KEY,
    endpoints: server.endpoints
  });
  // The client sends nothing until it has read the network state.
  await NetInfo.fetch();
});
afterEach(() => server.close());

async function waitForEvents(eventCount) {
  await waitFor(() => expect(server.listEvents()).toHaveLength(eventCount));
  return server.listEvents();
}

test("a failed confirmation, upload and sign-in are reported without PIN, code, address or image", async () => {
  const { member, venue, offer } = await backend.createRedeemableOffer();
  const { functions } = await connectServices({
    account: member,
    device: createTestDevice({ errorReporter })
  });
  const base64 = Buffer.from("a payslip that is not a JPEG").toString("base64");
  const ids = { clientId: member.userId, venueId: venue.venueId, offerId: offer.offerId };

  await Promise.allSettled([
    functions.call("recordRedemption", { ...ids, pin: PIN }),
    functions.call("uploadImage", { purpose: "proof", base64 }),
    functions.call("verifySignInCode", { challengeId: "unknown", code: "012345" })
  ]);

  const events = await waitForEvents(3);
  expect(events.map((event) => event.context).sort()).toEqual([
    "recordRedemption",
    "uploadImage",
    "verifySignInCode"
  ]);
  const payload = server.bodies.join();
  expect(payload).toContain("recordRedemption failed with pin_incorrect");
  expect(payload).not.toContain(`"${PIN}"`);
  for (const secret of ['"012345"', member.email, member.userId, base64])
    expect(payload).not.toContain(secret);
  expect(events.flatMap((event) => event.breadcrumbs)).toEqual([]);
});

test("an error is reported with its class and stack", async () => {
  errorReporter.reportError(new TypeError("cannot parse\n    at anna@example.com"));

  const [{ exceptions }] = await waitForEvents(1);
  expect(exceptions[0].errorClass).toBe("TypeError");
  expect(exceptions[0].stacktrace[0].file).toContain("errorReporter.test.js");
});

test("an error is reported without its message", async () => {
  errorReporter.reportError(new TypeError("cannot parse\n    at anna@example.com"));

  await waitForEvents(1);
  expect(server.bodies.join()).not.toContain("anna");
});

test("a thrown value that is not an Error is not copied into the report", async () => {
  errorReporter.reportError({ email: "anna@example.com" });

  await waitForEvents(1);
  expect(server.bodies.join()).not.toContain("anna");
});

test("a failure that repeats is reported once", async () => {
  errorReporter.reportFailedCall({ functionName: "recordRedemption", code: "timeout" });
  errorReporter.reportFailedCall({ functionName: "recordRedemption", code: "timeout" });
  errorReporter.reportFailedCall({ functionName: "rsvp", code: "timeout" });

  await waitFor(() => expect(server.bodies.join()).toContain("rsvp"));
  expect(server.listEvents()).toHaveLength(2);
});

test("a session is sent when it is started, and not before", async () => {
  errorReporter.reportError(new Error("an event that follows any automatic session"));
  await waitForEvents(1);
  expect(server.bodies).toHaveLength(1);

  errorReporter.startSession();

  await waitFor(() => expect(server.bodies).toHaveLength(2));
  expect(JSON.parse(server.bodies[1]).sessions).toHaveLength(1);
});
