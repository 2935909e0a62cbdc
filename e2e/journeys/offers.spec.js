import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { expect, test } from "../support/journeyTest.js";

const SEARCH_LABEL = "Venue, food or street";

test("a Friday 22:00-02:00 offer shows Live now and passes the Now filter on Saturday at 01:00", async ({
  backend,
  openPhone
}) => {
  const venue = await createVenue(backend);
  await createOffer(backend, venue, {
    title: "Overnight drinks",
    schedules: [{ weekday: 5, startTime: "22:00", endTime: "02:00" }]
  });
  await createOffer(backend, venue, {
    title: "Saturday lunch",
    schedules: [{ weekday: 6, startTime: "12:00", endTime: "15:00" }]
  });
  const phone = await openPhone({
    account: await createMember(backend),
    now: "2027-01-16T01:00+01:00"
  });
  await phone.fill(SEARCH_LABEL, venue.name);
  await expect(phone.getText("Saturday lunch")).toBeVisible();

  await phone.press("Now", "checkbox");

  await expect(phone.getText("Saturday lunch")).toBeHidden();
  await expect(phone.page.getByRole("button", { name: /Overnight drinks/ })).toContainText(
    "Live now"
  );
});

test("a favourite chosen without signal survives a restart and reaches the server", async ({
  backend,
  openPhone
}) => {
  const venue = await createVenue(backend);
  const offer = await createOffer(backend, venue, { title: "Cellar supper" });
  const member = await createMember(backend);
  const phone = await openPhone({ account: member });
  await phone.fill(SEARCH_LABEL, venue.name);
  await expect(phone.getText(offer.title)).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.press(`Favourite ${venue.name}`, "checkbox");

  await phone.restart();
  await phone.press("Favourites", "checkbox");
  await expect(phone.getText(offer.title)).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => backend.database.get(`preferences/${member.userId}`))
    .toMatchObject({ favouriteVenueIds: [venue.venueId] });
});
