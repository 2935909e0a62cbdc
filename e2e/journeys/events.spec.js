import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { MINUTE_MS } from "@fyraften/domain";
import { expect, test } from "../support/journeyTest.js";

test("the second member sees Event full, waits, and gets the freed capacity", async ({
  backend,
  openPhone
}) => {
  const nowMs = backend.clock.getNow().getTime();
  // It starts before every other event, so it is at the top of the list.
  const event = await createEvent(backend, await createVenue(backend), {
    capacity: 1,
    startsAt: new Date(nowMs + MINUTE_MS),
    endsAt: new Date(nowMs + 5 * MINUTE_MS)
  });

  async function openEventAs(fullName) {
    const phone = await openPhone({ account: await createMember(backend, { fullName }) });
    await phone.openTab("Events");
    await phone.page.getByRole("button", { name: event.title }).click();
    return phone;
  }
  const nora = await openEventAs("Nora Friis");
  const malik = await openEventAs("Malik Berg");

  await nora.press("RSVP");
  await expect(nora.getText("You're going")).toBeVisible();
  await expect(malik.getText("Nora Friis")).toBeVisible();
  await expect(malik.page.getByRole("alert").getByText("Event full")).toBeVisible();

  await malik.press("Join the waiting list");
  await expect(malik.getText("On the waiting list")).toBeVisible();

  await nora.press("Cancel RSVP");
  await nora.press("Give up my place");
  await expect(malik.getText("You're going")).toBeVisible();
  await expect(nora.getText("Malik Berg")).toBeVisible();
});
