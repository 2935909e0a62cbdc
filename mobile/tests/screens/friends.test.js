import { screen, waitFor } from "@testing-library/react-native";
import { readStoredText } from "../support/readStoredText";
import { renderApp } from "../support/renderApp";
import { fillField, openTab, pressControl } from "../support/userActions";

const EMPTY_FEED_TEXT = "Add colleagues to see where they've been.";

let venue;
let offer;

beforeAll(async () => {
  venue = await backend.createVenue();
  offer = await backend.createOffer(venue);
});

async function createPair() {
  const [colleague] = await backend.createMembersInBulk(["Jonas Tested"]);
  return { member: await backend.createMember(), colleague };
}

async function createFriends() {
  const { member, colleague } = await createPair();
  await backend.createFriendship(colleague, member);
  return { member, friend: colleague };
}

async function openFriendsTab(account, options) {
  const app = await renderApp({ account, ...options });
  await openTab("Friends");
  return app;
}

async function openFriendOptions(member) {
  await openFriendsTab(member);
  await pressControl("All friends");
  await pressControl(/^Jonas Tested/);
  await pressControl("More options");
}

function findVisit() {
  return screen.findByRole("button", { name: `Jonas Tested went to ${venue.name}, Today` });
}

test("a friend's redemption appears in the feed with its venue and date", async () => {
  const { member, friend } = await createFriends();
  await openFriendsTab(member);
  await screen.findByText("No visits yet");

  await backend.redeemOffer({ member: friend, venue, offer });

  expect(await findVisit()).toBeOnTheScreen();
});

test("a visit to a venue that joined while the app was open appears in the feed", async () => {
  const { member, friend } = await createFriends();
  await openFriendsTab(member);
  await screen.findByText("No visits yet");
  const newVenue = await backend.createVenue();
  const newOffer = await backend.createOffer(newVenue);

  await backend.redeemOffer({ member: friend, venue: newVenue, offer: newOffer });

  expect(await screen.findByLabelText(new RegExp(`went to ${newVenue.name}`))).toBeOnTheScreen();
});

test("the entry disappears when the friend turns sharing off", async () => {
  const { member, friend } = await createFriends();
  await backend.redeemOffer({ member: friend, venue, offer });
  await openFriendsTab(member);
  await findVisit();

  await backend.call("setVisitSharing", friend, { shareVisits: false });

  expect(await screen.findByText("No visits yet")).toBeOnTheScreen();
});

test("the switch in Profile turns sharing off", async () => {
  const member = await backend.createMember();
  await renderApp({ account: member });
  await pressControl("Profile");

  await pressControl("Share my visits with friends", "switch");

  await screen.findByRole("switch", { checked: false, disabled: false });
  expect(await backend.database.get(`members/${member.userId}`)).toMatchObject({
    shareVisits: false
  });
});

test("one listener serves the feed of 200 friends", async () => {
  const member = await backend.createMember();
  const friends = backend.buildMembers(200);
  await backend.addFriendsInBulk(member, friends, {
    visits: [{ venueId: venue.venueId, date: "2027-01-12" }]
  });
  const descriptors = [];
  const wrapServices = (services) => ({
    ...services,
    database: {
      ...services.database,
      subscribe(descriptor, ...callbacks) {
        descriptors.push(descriptor);
        return services.database.subscribe(descriptor, ...callbacks);
      }
    }
  });
  const { device } = await renderApp({ account: member, wrapServices });
  await screen.findByRole("tab", { name: "Friends" });
  await waitFor(async () => expect(await readStoredText(device)).toContain(member.memberNumber));
  descriptors.length = 0;

  await openTab("Friends");

  await screen.findByText("200 colleagues");
  await screen.findAllByRole("button", { name: /went to .*, Tue 12 Jan$/ });
  expect(descriptors.map(({ collection }) => collection)).toEqual(["friendships"]);
});

test("the feed has no stored copy", async () => {
  const member = await backend.createMember();
  const friends = backend.buildMembers(1);
  await backend.addFriendsInBulk(member, friends, {
    visits: [{ venueId: venue.venueId, date: "2027-01-12" }]
  });
  const { device } = await openFriendsTab(member);
  await screen.findByRole("button", { name: /went to / });

  // A later write of the stored copy shows what it keeps while the feed is open.
  await backend.database.update(`members/${member.userId}`, { workplace: "Moved Workplace" });

  await waitFor(async () => expect(await readStoredText(device)).toContain("Moved Workplace"));
  expect(await readStoredText(device)).not.toContain(friends[0].userId);
});

test("the first request shows the sharing notice and saves the choice before it is sent", async () => {
  const { member, colleague } = await createPair();
  await openFriendsTab(member);
  await fillField("Name or member number", colleague.memberNumber.toLowerCase());
  await pressControl("Add Jonas Tested");

  await pressControl("Share my visits with friends", "switch");
  await pressControl("Continue");

  expect(await screen.findByText("Requested")).toBeOnTheScreen();
  expect(await backend.database.get(`members/${member.userId}`)).toMatchObject({
    shareVisits: false
  });
});

test("an incoming request shows as a badge until it is accepted", async () => {
  const { member, colleague } = await createPair();
  await backend.call("setVisitSharing", member, { shareVisits: true });
  await backend.createFriendRequest(colleague, member);
  await renderApp({ account: member });
  await pressControl("Friends, 1 waiting", "tab");

  await pressControl("Accept Jonas Tested");

  expect(await screen.findByText("1 colleague")).toBeOnTheScreen();
  expect(await screen.findByRole("tab", { name: "Friends" })).toBeOnTheScreen();
});

test("declining a request leaves the empty state", async () => {
  const { member, colleague } = await createPair();
  await backend.createFriendRequest(colleague, member);
  await openFriendsTab(member);

  await pressControl("Decline Jonas Tested");

  await waitFor(() => expect(screen.queryAllByText("Jonas Tested").length).toBe(0));
  expect(screen.getByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
});

test("a sent request can be withdrawn", async () => {
  const { member, colleague } = await createPair();
  await backend.createFriendRequest(member, colleague);
  await openFriendsTab(member);
  await pressControl("All friends");
  await pressControl(/^Jonas Tested/);

  await pressControl("Withdraw request");

  expect(await screen.findByRole("button", { name: "Add friend" })).toBeOnTheScreen();
});

test("a request soon after a decline says when it can be repeated", async () => {
  const { member, colleague } = await createPair();
  await backend.call("setVisitSharing", member, { shareVisits: true });
  const friendshipId = await backend.createFriendRequest(member, colleague);
  await backend.call("respondToFriendRequest", colleague, { friendshipId, isAccepted: false });
  await openFriendsTab(member);
  await fillField("Name or member number", colleague.memberNumber);

  await pressControl("Add Jonas Tested");

  expect(await screen.findByText(/You can ask again on \d+ February\.$/)).toBeOnTheScreen();
});

test("removing a friend offers to add them again", async () => {
  await openFriendOptions((await createFriends()).member);

  await pressControl("Remove friend");
  await pressControl("Yes, remove");

  expect(await screen.findByRole("button", { name: "Add friend" })).toBeOnTheScreen();
});

test("a blocked member is listed until unblocked", async () => {
  await openFriendOptions((await createFriends()).member);
  await pressControl("Block");
  await pressControl("Yes, block");
  await pressControl("Blocked members");

  await pressControl("Unblock Jonas Tested");

  expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
});

test("a report reaches the club", async () => {
  const { member, friend } = await createFriends();
  await openFriendOptions(member);
  await pressControl("Report to the club");
  await fillField("What happened?", "Lent the card to someone else.");

  await pressControl("Send report");

  await screen.findByText("Thank you. The club will look into it.");
  const reports = await backend.database.list(
    backend.database.collection("memberReports").where("reportedUserId", "==", friend.userId)
  );
  expect(reports).toMatchObject([{ note: "Lent the card to someone else." }]);
});

test("a venue's page names the friends who have been there", async () => {
  const { member, friend } = await createFriends();
  await backend.redeemOffer({ member: friend, venue, offer });
  await openFriendsTab(member);

  await pressControl(/^Jonas Tested went to/);

  expect(await screen.findByText("Jonas has been here")).toBeOnTheScreen();
});
