import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { startSweepSchedule } from "../backend/startSweepSchedule.js";
import { INBOX_URL, LOOPBACK_HOST, PORTS, PREVIEW_URL } from "../devSettings.js";
import { DEMO_PIN, TEST_LOGINS } from "../testLogins.js";
import { runWithStack } from "./runWithStack.js";

const { values } = parseArgs({
  options: {
    "backend-only": { type: "boolean" },
    lan: { type: "boolean" },
    now: { type: "string" },
    "photo-directory": { type: "string" }
  }
});
const hasExpo = !values["backend-only"];

console.log("Starting the emulators and loading the demo data. Logs are in output/logs.");
await runWithStack(
  { now: values.now, hasExpo, isLan: values.lan, photoDirectory: values["photo-directory"] },
  async () => {
    await startSweepSchedule();
    printAddresses();
    return new Promise(() => {});
  }
);

function printAddresses() {
  console.log("\nTest logins (the code arrives in the inbox):");
  for (const { email, label } of Object.values(TEST_LOGINS))
    console.log(`  ${email.padEnd(26)}${label}`);
  console.log(`\nVenue PIN  ${DEMO_PIN}`);
  console.log(`Inbox      ${INBOX_URL}/messages`);
  if (hasExpo) {
    const phoneHint = values.lan ? "in Expo Go" : "a simulator; add --lan for a real phone";
    console.log(`Preview    ${PREVIEW_URL}`);
    console.log(`Phone      exp://${getPhoneHost()}:${PORTS.preview} (${phoneHint})`);
  }
  console.log("\nBackend ready. Ctrl-C stops everything.");
}

function getPhoneHost() {
  if (!values.lan) return LOOPBACK_HOST;
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ??
    LOOPBACK_HOST
  );
}
