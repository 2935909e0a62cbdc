import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp";
import { pressControl } from "../support/userActions";

const ACCOUNT_FACTORIES = {
  "an applicant": () => backend.createAccount(),
  "a waiting applicant": () => backend.createApplicant(),
  "a member": () => backend.createMember(),
  "a suspended member": createSuspendedMember,
  "venue staff": async () => (await backend.createVenue()).staff
};

async function createSuspendedMember() {
  const member = await backend.createMember();
  await backend.call("suspendMember", await backend.createReviewer(), {
    memberUserId: member.userId,
    note: "Lent the card."
  });
  return member;
}

async function deleteAccount() {
  await pressControl("Profile");
  await pressControl("Delete my data");
  await screen.findByText("What stays");
  await pressControl("Delete my data");
  await pressControl("Delete everything");
  await screen.findByRole("button", { name: "Send me a code" });
}

test.each(Object.keys(ACCOUNT_FACTORIES))("%s can delete their data", async (kind) => {
  const account = await ACCOUNT_FACTORIES[kind]();
  await renderApp({ account });

  await deleteAccount();

  expect(await backend.database.get(`deletionRequests/${account.userId}`)).not.toBeNull();
});

test("deletion leaves nothing about the account on the phone", async () => {
  const member = await backend.createMember();
  const { device } = await renderApp({ account: member });

  await deleteAccount();

  await waitFor(() =>
    expect(
      JSON.stringify([...device.storage.entries, ...device.secureStorage.entries])
    ).not.toContain(member.userId)
  );
});

test("Download my data shares one JSON file", async () => {
  const member = await backend.createMember();
  const { device } = await renderApp({ account: member });
  await pressControl("Profile");

  await pressControl(/^Download my data/);

  await waitFor(() => expect(device.fileSharing.shareFile).toHaveBeenCalledTimes(1));
  const [{ content }] = device.fileSharing.shareFile.mock.lastCall;
  expect(JSON.parse(content).account.email).toBe(member.email);
});

test("a member who is also staff switches from the dashboard to her card", async () => {
  const { staff } = await backend.createVenue({ staff: await backend.createMember() });
  await renderApp({ account: staff });
  await pressControl("Profile");

  await pressControl(/^My membership/);

  expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
});

test("staff of two venues switch between them", async () => {
  const { staff } = await backend.createVenue();
  const secondVenue = await backend.createVenue({ staff });
  await renderApp({ account: staff });
  await pressControl("Profile");

  await pressControl(new RegExp(`^${secondVenue.name}`));

  await screen.findByRole("tab", { name: "Redemptions" });
  expect(await screen.findByText(secondVenue.name)).toBeOnTheScreen();
});

test("staff can open the membership application", async () => {
  await renderApp({ account: (await backend.createVenue()).staff });
  await pressControl("Profile");

  await pressControl(/^Apply for membership/);

  expect(await screen.findByLabelText("Full name")).toBeOnTheScreen();
});

test("the privacy notice is readable before sign-up", async () => {
  await renderApp();

  await pressControl("Privacy notice", "link");

  expect(await screen.findByText("Your proof of work")).toBeOnTheScreen();
});

test("a link opened while signed out shows its offer after sign-in", async () => {
  const { member, venue, offer } = await backend.createRedeemableOffer();
  const { device, services } = await renderApp();
  await screen.findByRole("button", { name: "Send me a code" });
  device.linking.receiveUrl(`fyraften://offer/${venue.venueId}/${offer.offerId}`);

  await services.auth.signIn(await backend.auth.createCustomToken(member.userId));

  expect(await screen.findByRole("button", { name: "Use this offer" })).toBeOnTheScreen();
});

test("a link to an event takes a venue manager to her member view", async () => {
  const venue = await backend.createVenue({ staff: await backend.createMember() });
  const event = await backend.createEvent(venue);
  const { device } = await renderApp({ account: venue.staff });
  await screen.findByRole("tab", { name: "Redemptions" });

  device.linking.receiveUrl(`fyraften://event/${event.eventId}`);

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});
