import assert from "node:assert/strict";
import test from "node:test";
import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { uploadTestImage } from "@fyraften/dev/fixtures/imageFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { getImageUrl } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createVenueScenario } from "../tests/createVenueScenario.js";

async function createDetailsScenario(t) {
  const scenario = await createVenueScenario(t);
  const { venueId, staff } = scenario.venue;
  return {
    ...scenario,
    uploadPhoto: () =>
      uploadTestImage(scenario.backend, staff, { purpose: "venue_photo", venueId }),
    setPhoto: (photoUrl) => scenario.callAsStaff("setVenuePhoto", { photoUrl })
  };
}

test("an edit changes only that field of the catalog document, and raises its version", async (t) => {
  const { backend, venue, getCatalogVenue } = await createDetailsScenario(t);
  await createOffer(backend, venue);
  const before = await getCatalogVenue();

  await backend.call("updateVenue", venue.staff, { ...venue, address: "Istedgade 63" });

  assert.deepEqual(await getCatalogVenue(), {
    ...before,
    address: "Istedgade 63",
    catalogVersion: before.catalogVersion + 1
  });
});

test("a new name reaches the venue's upcoming events", async (t) => {
  const { backend, venue } = await createDetailsScenario(t);
  const { eventId } = await createEvent(backend, venue);

  await backend.call("updateVenue", venue.staff, { ...venue, name: "Morgenfrue" });

  assert.equal((await backend.database.get(`events/${eventId}`)).venueName, "Morgenfrue");
});

test("the staff's own edit is not audited", async (t) => {
  const { backend, venue } = await createDetailsScenario(t);

  await backend.call("updateVenue", venue.staff, venue);

  assert.deepEqual(await backend.listDocuments("auditEntries"), []);
});

test("a reviewer's edit is audited", async (t) => {
  const { backend, venue } = await createDetailsScenario(t);
  const reviewer = await createReviewer(backend);

  await backend.call("updateVenue", reviewer, venue);

  const entries = await backend.listDocuments("auditEntries");
  assert.deepEqual(
    entries.map(({ action, reviewerUserId }) => [action, reviewerUserId]),
    [["venue_updated", reviewer.userId]]
  );
});

test("the catalog shows a new photo", async (t) => {
  const { getCatalogVenue, uploadPhoto, setPhoto } = await createDetailsScenario(t);
  const photoUrl = await uploadPhoto();

  await setPhoto(photoUrl);

  assert.equal((await getCatalogVenue()).photoUrl, photoUrl);
});

test("a new photo deletes the one that it replaces", async (t) => {
  const { backend, uploadPhoto, setPhoto } = await createDetailsScenario(t);
  await setPhoto(await uploadPhoto());
  const photoUrl = await uploadPhoto();

  await setPhoto(photoUrl);

  const images = await backend.listDocuments("images");
  assert.deepEqual(
    images.map(({ id }) => getImageUrl(id)),
    [photoUrl]
  );
});

test("an image uploaded for another purpose cannot become the venue's photo", async (t) => {
  const { backend, venue, setPhoto } = await createDetailsScenario(t);
  const proofUrl = await uploadTestImage(backend, venue.staff, { purpose: "proof" });

  await assertRefusal(setPhoto(proofUrl), "invalid_input", { field: "photoUrl" });
});
