export const PROJECT_ID = "demo-fyraften";
export const REGION = "europe-west1";
export const CONTACT_EMAIL = "hello@fyraften.test";
export const LOOPBACK_HOST = "127.0.0.1";
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  emulatorHub: 4400,
  preview: 8081,
  inbox: 8025,
  smtp: 2525
};
export const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

// A Friday evening, early enough that no test run crosses midnight.
export const TEST_START_INSTANT = "2027-01-15T20:00+01:00";
