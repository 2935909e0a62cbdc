import assert from "node:assert/strict";
import { test } from "node:test";
import {
  startBugsnagServer,
  TEST_BUGSNAG_API_KEY
} from "@fyraften/dev/standIns/startBugsnagServer.js";
import { createErrorReporter } from "./createErrorReporter.js";

async function createReporter(t, getApiKey = () => TEST_BUGSNAG_API_KEY) {
  const server = await startBugsnagServer();
  t.after(server.close);
  return { server, reporter: createErrorReporter(getApiKey, { endpoints: server.endpoints }) };
}

function createSmtpError() {
  const error = new Error("550 refused\n    at anna@example.com (Istedgade 61)");
  return Object.assign(error, { code: "EENVELOPE", rejected: ["anna@example.com"] });
}

test("a report has arrived, with the function, code and stack, when reportError resolves", async (t) => {
  const { server, reporter } = await createReporter(t);

  await reporter.reportError(createSmtpError(), { functionName: "requestSignInCode" });

  const [{ context, exceptions }] = server.listEvents();
  assert.deepEqual(
    [context, exceptions[0].message, exceptions[0].stacktrace[0].method],
    ["requestSignInCode", "EENVELOPE", "createSmtpError"]
  );
});

test("a report holds nothing that the error's message or fields quote", async (t) => {
  const { server, reporter } = await createReporter(t);

  await reporter.reportError(createSmtpError(), { functionName: "requestSignInCode" });

  assert.equal(server.bodies.length, 1);
  assert.doesNotMatch(server.bodies[0], /anna|Istedgade/);
});

test("a missing API key does not make reportError reject", async (t) => {
  const { reporter } = await createReporter(t, () => "");

  await assert.doesNotReject(reporter.reportError(new Error("failed"), { functionName: "rsvp" }));
});
