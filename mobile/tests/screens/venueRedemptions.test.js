import { formatCopenhagenTime, getRedemptionReference, MINUTE_MS } from "@fyraften/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pickDateTime } from "../support/pickDateTime";
import { renderApp } from "../support/renderApp";
import { openTab, pressControl } from "../support/userActions";

const FRIDAY_NIGHT = "2027-01-15T22:45+01:00";
const THURSDAY_EVENING = "2027-01-14T19:30+01:00";
const DECEMBER_EVENING = "2026-12-31T23:30+01:00";

async function createHistory(instants, fields) {
  const parties = await backend.createRedeemableOffer();
  const visits = instants.map((redeemedAt) => ({ ...parties, redeemedAt, ...fields }));
  return { ...parties, clientIds: await backend.addPastRedemptions(visits) };
}

function createBusyHistory(rowCount) {
  const startMs = Date.parse(THURSDAY_EVENING);
  return createHistory(Array.from({ length: rowCount }, (_, index) => startMs - index * MINUTE_MS));
}

/** Opens the tab. `readIds` collects the id of each redemption that any read returns. */
async function openRedemptions({ staff }, options) {
  const readIds = new Set();

  function wrapServices({ database, ...services }) {
    function recordRows({ collection }, rows) {
      if (collection === "redemptions") rows.forEach(({ id }) => readIds.add(id));
      return rows;
    }
    const subscribe = (descriptor, onData, onError) =>
      database.subscribe(descriptor, (data) => onData(recordRows(descriptor, data)), onError);
    const read = async (descriptor) => recordRows(descriptor, await database.read(descriptor));
    return { ...services, database: { ...database, subscribe, read } };
  }

  const app = await renderApp({ account: staff, now: FRIDAY_NIGHT, wrapServices, ...options });
  await openTab("Redemptions");
  return { ...app, readIds };
}

test("a confirmed discount appears at once, with its time, member and reference", async () => {
  const parties = await backend.createRedeemableOffer();
  await openRedemptions(parties.venue, { now: undefined });
  await screen.findByText("No discounts used");

  const { clientId, redeemedAt } = await backend.redeemOffer(parties);

  expect(await screen.findByText(`${getRedemptionReference(clientId)} · 80 kr`)).toBeOnTheScreen();
  expect(screen.getByText(formatCopenhagenTime(new Date(redeemedAt)))).toBeOnTheScreen();
  expect(screen.getByText(parties.member.memberNumber)).toBeOnTheScreen();
});

test("an offline row is marked, under the heading of its day", async () => {
  const { venue } = await createHistory([THURSDAY_EVENING], { isOffline: true });

  await openRedemptions(venue);

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Thursday 14 January" })).toBeOnTheScreen();
});

test("the totals cover 120 redemptions while at most 60 rows are read", async () => {
  const { venue } = await createBusyHistory(120);

  const { readIds } = await openRedemptions(venue);

  expect(await screen.findByLabelText("120 discounts used")).toBeOnTheScreen();
  expect(screen.getByLabelText("9,600 kr given, about")).toBeOnTheScreen();
  expect(readIds.size).toBeLessThanOrEqual(60);
});

test("the end of the list loads the next page", async () => {
  const { venue, clientIds } = await createBusyHistory(30);
  const { readIds } = await openRedemptions(venue);
  await screen.findByText("19:30");

  fireEvent(screen.getByText("19:30"), "endReached");

  await waitFor(() => expect(readIds).toEqual(new Set(clientIds)));
});

test("Today leaves out yesterday's rows", async () => {
  const { venue } = await createHistory([THURSDAY_EVENING, "2027-01-15T00:10+01:00"]);
  await openRedemptions(venue);
  await screen.findByText("19:30");

  await pressControl("Today", "radio");

  expect(await screen.findByLabelText("1 discount used")).toBeOnTheScreen();
  expect(screen.queryByText("19:30")).not.toBeOnTheScreen();
});

test("a custom range of more than a year is refused beside the date", async () => {
  await openRedemptions(await backend.createVenue());
  await pressControl("Dates", "radio");
  await pickDateTime("First day", "2025-12-01");

  await pressControl("Show these dates");

  expect(await screen.findByText("Choose at most a year.")).toBeOnTheScreen();
});

test("the export shares the rows of the chosen range", async () => {
  const { venue } = await createHistory([DECEMBER_EVENING, THURSDAY_EVENING]);
  const { device } = await openRedemptions(venue);
  await pressControl("Dates", "radio");
  await pressControl("Last month", "radio");
  await screen.findByText("Thursday 31 December 2026");

  await pressControl("Export CSV");

  await waitFor(() => expect(device.fileSharing.shareFile).toHaveBeenCalled());
  const [{ content }] = device.fileSharing.shareFile.mock.lastCall;
  expect(content).toMatch(/^\ufeffDate;.*\r\n2026-12-31;23:30;.*\r\n$/);
});

test("a refused offline entry is listed with its reason, outside the totals", async () => {
  const history = await createHistory([THURSDAY_EVENING]);
  await backend.addRefusedRedemption({ ...history, redeemedAt: THURSDAY_EVENING });
  await openRedemptions(history.venue);
  await screen.findByLabelText("1 discount used");

  await pressControl("View");

  expect(await screen.findByText("Wrong PIN")).toBeOnTheScreen();
});

test("the stored rows and totals are shown without signal, two days later", async () => {
  const { venue } = await createHistory([THURSDAY_EVENING]);
  const { device, restart } = await openRedemptions(venue);
  await screen.findByLabelText("1 discount used");
  await waitFor(async () => {
    const entries = await device.storage.multiGet(await device.storage.getAllKeys());
    expect(JSON.stringify(entries)).toMatch(/memberKeys/);
    expect(JSON.stringify(entries)).toMatch(/estSavingDkk/);
  });
  device.connectivity.setOnline(false);

  await restart({ now: "2027-01-17T12:00+01:00" });

  await openTab("Redemptions");
  expect(await screen.findByText("19:30")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 discount used")).toBeOnTheScreen();
});
