import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { expect, test } from "../support/journeyTest.js";

const DEMO_BAR = { name: "Bar Lanterne", position: { lat: 55.67484, lng: 12.574 } };

async function openMap(phone) {
  await phone.openTab("Map");
  await phone.page.getByTestId("map-marker").first().waitFor();
}

function countPinnedVenues(page) {
  return page
    .getByTestId("map-marker")
    .evaluateAll((markers) =>
      markers
        .map((marker) => Number(/^(\d+) venues,/.exec(marker.ariaLabel)?.[1] ?? 1))
        .reduce((total, venueCount) => total + venueCount, 0)
    );
}

function countActiveVenues(page) {
  return page.evaluate(() =>
    window.previewServices.database.count({
      collection: "catalogVenues",
      where: [["active", "==", true]]
    })
  );
}

function areTilesDrawn(page) {
  return page
    .locator('[data-testid^="map-tile-"] img')
    .evaluateAll(
      (images) => images.length > 0 && images.every((image) => image.naturalWidth === 1024)
    );
}

test("with location denied, all venue pins show and Near me is hidden", async ({
  backend,
  openPhone
}) => {
  const phone = await openPhone({
    account: await createMember(backend),
    settings: { location: { permission: "denied" } }
  });

  // Other journeys add venues at the same time, so each attempt starts with a fresh catalog.
  await expect(async () => {
    await phone.restart();
    await openMap(phone);
    const venueCount = await countActiveVenues(phone.page);
    await expect.poll(() => countPinnedVenues(phone.page), { timeout: 5000 }).toBe(venueCount);
  }).toPass();

  await expect(phone.getText("© OpenStreetMap contributors")).toBeVisible();
  await expect(phone.getButton("Near me")).toHaveCount(0);
});

test("without a network, a member finds a bar near her and opens its offers", async ({
  backend,
  openPhone
}) => {
  const phone = await openPhone({
    account: await createMember(backend),
    settings: {
      location: { position: { ...DEMO_BAR.position, lat: DEMO_BAR.position.lat + 0.002 } }
    }
  });
  await openMap(phone);
  await phone.setAirplaneMode(true);
  // The preview's own server stands in for the app bundle. Everything else is cut.
  const { origin } = new URL(phone.page.url());
  await phone.context.route(
    (url) => url.origin !== origin,
    (route) => route.abort()
  );
  await phone.restart();
  await openMap(phone);

  await phone.press("Near me");
  await phone.page.getByRole("button", { name: `${DEMO_BAR.name}, Bar` }).click();

  await expect(phone.page.getByText("Indre By · Cocktails · 220 m").last()).toBeVisible();
  await expect.poll(() => areTilesDrawn(phone.page)).toBe(true);
  await phone.page.getByRole("button", { name: /^See \d+ offers?$/ }).click();
  await expect(phone.getButton("On the map")).toBeVisible();
});

test("a pin follows a drag point for point", async ({ backend, openPhone }) => {
  const phone = await openPhone({
    account: await createMember(backend),
    settings: { location: { position: DEMO_BAR.position } }
  });
  await openMap(phone);
  await phone.press("Near me");
  const { mouse } = phone.page;
  const pin = phone.page.getByRole("button", { name: `${DEMO_BAR.name}, Bar` });
  const getPinX = async () => Math.round((await pin.boundingBox()).x);
  await expect.poll(getPinX).toBe(173);

  await mouse.move(60, 300);
  await mouse.down();
  await mouse.move(100, 300, { steps: 4 });
  await expect.poll(getPinX).toBeGreaterThan(173);
  await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  const startX = await getPinX();
  await mouse.move(180, 300, { steps: 8 });

  await expect.poll(getPinX).toBe(startX + 80);
});
