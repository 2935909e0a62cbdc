import { screen, waitFor } from "@testing-library/react-native";
import { buildCatalogVenues } from "../support/catalogBuilders";
import { createIsolatedCatalog } from "../support/createIsolatedCatalog";
import { readStoredText } from "../support/readStoredText";
import { renderApp } from "../support/renderApp";
import { closeRenderedApps } from "../support/renderedApps";
import { openTab, pressControl } from "../support/userActions";

let venue;

beforeAll(async () => {
  venue = await backend.createVenue();
});

// The list also holds other files' events. These start within minutes, so they are at its top, and
// they are deleted after each test.
function createEvent(fields) {
  const nowMs = backend.clock.getNow().getTime();
  return backend.createEvent(venue, {
    startsAt: new Date(nowMs + 60_000),
    endsAt: new Date(nowMs + 300_000),
    ...fields
  });
}

afterEach(async () => {
  await closeRenderedApps();
  const events = await backend.firestore
    .collection("events")
    .where("venueId", "==", venue.venueId)
    .get();
  await Promise.all(events.docs.map(({ ref }) => backend.firestore.recursiveDelete(ref)));
});

async function openEvent(event, renderOptions) {
  const app = await renderApp(renderOptions);
  await openTab("Events");
  await pressControl(new RegExp(`^${event.title}`));
  return app;
}

// FlashList recycles its cells, so their order in the tree is not their order on the screen.
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

test("an RSVP puts the member on the guest list and lowers the remaining capacity", async () => {
  const member = await backend.createMember({ fullName: "Nora Friis" });
  await openEvent(await createEvent({ capacity: 7 }), { account: member });

  await pressControl("RSVP");

  expect(await screen.findByText("You're going")).toBeOnTheScreen();
  expect(await screen.findByText(member.fullName)).toBeOnTheScreen();
  expect(await screen.findByText("1 going · 6 places left")).toBeOnTheScreen();
});

test("an RSVP to an event with capacity 1 and one RSVP shows Event full", async () => {
  const [otherMember] = await backend.createMembersInBulk(1);
  const event = await createEvent({ capacity: 1 });
  // The other member's RSVP arrives between the press and the request.
  const wrapServices = (services) => ({
    ...services,
    functions: {
      ...services.functions,
      async call(functionName, ...args) {
        if (functionName === "rsvp") await backend.call("rsvp", otherMember, args[0]);
        return services.functions.call(functionName, ...args);
      }
    }
  });
  const { device } = await openEvent(event, {
    account: await backend.createMember(),
    wrapServices
  });

  await pressControl("RSVP");

  await waitFor(() => expect(device.haptics.playError).toHaveBeenCalled());
  expect(await screen.findByText("Event full")).toBeOnTheScreen();
  expect(screen.queryByText("You're going")).not.toBeOnTheScreen();
});

test("a waiting member is going as soon as a guest leaves", async () => {
  const guests = await backend.createMembersInBulk(1);
  const event = await createEvent({ capacity: 1, guests });
  await openEvent(event, { account: await backend.createMember() });
  await pressControl("Join the waiting list");
  await screen.findByText("On the waiting list");

  await backend.call("rsvp", guests[0], { eventId: event.eventId, isAttending: false });

  expect(await screen.findByText("You're going")).toBeOnTheScreen();
});

test("leaving a full event asks first", async () => {
  const member = await backend.createMember();
  await openEvent(await createEvent({ capacity: 1, guests: [member] }), { account: member });

  await pressControl("Cancel RSVP");
  await pressControl("Give up my place");

  expect(await screen.findByText("No guests yet · 1 place left")).toBeOnTheScreen();
});

test("My events lists only the member's own", async () => {
  const member = await backend.createMember();
  const ownEvent = await createEvent({ guests: [member] });
  const otherEvent = await createEvent();
  await renderApp({ account: member });
  await openTab("Events");
  await screen.findByText(otherEvent.title);

  await pressControl("My events", "radio");

  expect(await screen.findByText(ownEvent.title)).toBeOnTheScreen();
  expect(screen.queryByText(otherEvent.title)).not.toBeOnTheScreen();
});

test("an event is listed at a venue that joined after the last catalog sync", async () => {
  const { wrapServices } = await createIsolatedCatalog(buildCatalogVenues(1));
  const event = await createEvent();
  await renderApp({ account: await backend.createMember(), wrapServices });
  await screen.findByText("Offer 1");

  await openTab("Events");

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});

test("the guest list starts with a friend who replied after the first page", async () => {
  const member = await backend.createMember();
  const guests = await backend.createMembersInBulk(60);
  const event = await createEvent();
  await backend.addGuestsInBulk(event, guests);
  await backend.addFriendsInBulk(member, [guests[59]]);

  await openEvent(event, { account: member });

  expect(getRowIndex(await screen.findByText("Colleague 60"))).toBe(0);
});

test("the guest list leaves out a blocked member", async () => {
  const member = await backend.createMember();
  const guests = await backend.createMembersInBulk(["Blocked Guest", "Other Guest"]);
  await backend.call("blockMember", member, guests[0]);

  await openEvent(await createEvent({ guests }), { account: member });

  await screen.findByText("Other Guest");
  expect(screen.queryByText("Blocked Guest")).not.toBeOnTheScreen();
});

test("a cancellation shows its banner and clears the guest list", async () => {
  const event = await createEvent({ guests: await backend.createMembersInBulk(["Only Guest"]) });
  await openEvent(event, { account: await backend.createMember() });
  await screen.findByText("Only Guest");

  await backend.call("cancelEvent", venue.staff, event);

  expect(await screen.findByText("This event is cancelled")).toBeOnTheScreen();
  expect(screen.queryByText("Only Guest")).not.toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "RSVP" })).not.toBeOnTheScreen();
});

test("Add to calendar shares an iCalendar file", async () => {
  const event = await createEvent();
  const { device } = await openEvent(event, { account: await backend.createMember() });

  await pressControl("Add to calendar");

  await waitFor(() =>
    expect(device.fileSharing.shareFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/\.ics$/),
      mimeType: "text/calendar",
      content: expect.stringContaining(`SUMMARY:${event.title}`)
    })
  );
});

test("an event and its guests stay readable after a restart without signal", async () => {
  const event = await createEvent({ guests: await backend.createMembersInBulk(["Stored Guest"]) });
  const app = await openEvent(event, { account: await backend.createMember() });
  await waitFor(async () => expect(await readStoredText(app.device)).toContain("waiter"));
  app.device.connectivity.setOnline(false);

  await app.restart();
  await openTab("Events");
  await pressControl(new RegExp(`^${event.title}`));

  expect(await screen.findByText("Stored Guest")).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline · Last updated/)).toBeOnTheScreen();
});

test("an RSVP without signal says that it needs a connection", async () => {
  const { device } = await openEvent(await createEvent(), {
    account: await backend.createMember()
  });
  device.connectivity.setOnline(false);

  await pressControl("RSVP");

  expect(await screen.findByText(/^You need a connection for this/)).toBeOnTheScreen();
});
