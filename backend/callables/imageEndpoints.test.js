import assert from "node:assert/strict";
import test, { after, before } from "node:test";
import { connectDemoBackend } from "@fyraften/dev/backend/connectDemoBackend.js";
import { LOOPBACK_HOST, PORTS, PROJECT_ID, REGION } from "@fyraften/dev/devSettings.js";
import {
  changeAccess,
  createAccount,
  createMember
} from "@fyraften/dev/fixtures/accountFixtures.js";
import { createTestJpeg, uploadTestImage } from "@fyraften/dev/fixtures/imageFixtures.js";
import { createMemberWithPhoto } from "@fyraften/dev/fixtures/profileFixtures.js";
import sharp from "sharp";
import { discardImages } from "../images/imageReferences.js";

// These tests go through the Functions emulator, because headers and routing are the subject.
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${REGION}`;
const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`;

const EXPECTED_STATUS_CODES = {
  venuePhoto: {
    signedOut: 200,
    applicant: 200,
    member: 200,
    staff: 200,
    reviewer: 200,
    owner: 200
  },
  cardPhoto: { signedOut: 401, applicant: 403, member: 200, staff: 200, reviewer: 200, owner: 200 },
  unapprovedPhoto: {
    signedOut: 401,
    applicant: 403,
    member: 403,
    staff: 403,
    reviewer: 200,
    owner: 200
  },
  proof: { signedOut: 401, applicant: 403, member: 403, staff: 403, reviewer: 200, owner: 200 }
};

let backend;
let owner;
let reviewer;
let idTokens;
let imageUrls;

before(async () => {
  backend = await connectDemoBackend();
  const [applicant, staff] = await Promise.all([createAccount(backend), createAccount(backend)]);
  const member = await createMember(backend);
  const buffer = Buffer.from(await createTestJpeg(backend, { width: 500, height: 500 }), "base64");
  owner = await createMemberWithPhoto(backend, { buffer });
  reviewer = await createAccount(backend);
  await changeAccess(backend, reviewer, { isReviewer: true });
  await changeAccess(backend, staff, { venueIds: ["venue"] });

  idTokens = {};
  for (const [name, account] of Object.entries({ applicant, member, staff, reviewer, owner })) {
    idTokens[name] = await getIdToken(account);
  }
  imageUrls = {
    venuePhoto: await uploadTestImage(backend, staff, { purpose: "venue_photo", venueId: "venue" }),
    cardPhoto: owner.photoUrl,
    unapprovedPhoto: await uploadTestImage(backend, owner, { purpose: "member_photo" }),
    proof: await uploadTestImage(backend, owner, { purpose: "proof" })
  };
});

after(async () => {
  await changeAccess(backend, reviewer, { isReviewer: false });
  await backend.close();
});

async function getIdToken({ userId }) {
  const token = await backend.auth.createCustomToken(userId);
  const response = await fetch(SIGN_IN_URL, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ token, returnSecureToken: true })
  });
  return (await response.json()).idToken;
}

function fetchImage(imageUrl, idToken) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return fetch(`${FUNCTIONS_URL}${imageUrl}`, { headers });
}

for (const [imageName, expectedStatusCodes] of Object.entries(EXPECTED_STATUS_CODES)) {
  test(`${imageName} is served to its audience and nobody else`, async () => {
    const statusCodes = {};
    for (const viewer of Object.keys(expectedStatusCodes)) {
      statusCodes[viewer] = (await fetchImage(imageUrls[imageName], idTokens[viewer])).status;
    }

    assert.deepEqual(statusCodes, expectedStatusCodes);
  });
}

test("a suspended member's old token no longer opens a card's photo", async () => {
  const viewer = await createMember(backend);
  const idToken = await getIdToken(viewer);
  await changeAccess(backend, viewer, { memberStatus: "suspended" });

  assert.equal((await fetchImage(imageUrls.cardPhoto, idToken)).status, 403);
});

test("a suspended member's photo is closed to other members", async () => {
  const { userId, photoUrl } = await createMemberWithPhoto(backend);
  await backend.database.update(`members/${userId}`, { status: "suspended" });

  assert.equal((await fetchImage(photoUrl, idTokens.member)).status, 403);
});

test("a malformed token counts as signed out", async () => {
  assert.equal((await fetchImage(imageUrls.proof, "not-a-token")).status, 401);
});

test("a proof is never cached", async () => {
  const { headers } = await fetchImage(imageUrls.proof, idTokens.owner);

  assert.equal(headers.get("Cache-Control"), "no-store");
});

test("a venue's photo is cached for good", async () => {
  const { headers } = await fetchImage(imageUrls.venuePhoto);

  assert.equal(headers.get("Cache-Control"), "public, max-age=31536000, immutable");
});

test("size=thumbnail serves the smaller JPEG", async () => {
  const response = await fetchImage(`${imageUrls.cardPhoto}?size=thumbnail`, idTokens.owner);

  const { format, width } = await sharp(await response.arrayBuffer()).metadata();
  assert.deepEqual({ format, width }, { format: "jpeg", width: 384 });
});

test("a discarded image is gone before its files are deleted", async () => {
  const imageUrl = await uploadTestImage(backend, owner, { purpose: "proof" });
  await discardImages(backend.database, [imageUrl]);

  assert.equal((await fetchImage(imageUrl, idTokens.reviewer)).status, 404);
});

test("a path that is not an image id is not found", async () => {
  assert.equal((await fetchImage("/getImage/users%2Fabc", idTokens.reviewer)).status, 404);
});

test("a browser may send the bearer header", async () => {
  const { headers } = await fetch(`${FUNCTIONS_URL}${imageUrls.cardPhoto}`, {
    method: "OPTIONS",
    headers: {
      Origin: "http://localhost:8081",
      "Access-Control-Request-Method": "GET",
      "Access-Control-Request-Headers": "authorization"
    }
  });

  assert.equal(headers.get("Access-Control-Allow-Headers"), "authorization");
});
