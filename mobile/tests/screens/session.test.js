import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp";

test("a member lands on the member tabs", async () => {
  await renderApp({ account: await backend.createMember() });

  expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
});

test("the session survives a restart without signal", async () => {
  const app = await renderApp({ account: await backend.createMember() });
  await screen.findByRole("tab", { name: "Card" });
  app.device.connectivity.setOnline(false);

  await app.restart();

  expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
});

test("a new role opens its tabs without a restart", async () => {
  const member = await backend.createMember();
  await renderApp({ account: member });
  await screen.findByRole("tab", { name: "Card" });

  await backend.changeAccess(member, { isReviewer: true });

  expect(await screen.findByRole("tab", { name: "Applications" })).toBeOnTheScreen();
});

test("claims that a crash left behind are repaired at the next start", async () => {
  const member = await backend.createMember();
  await backend.auth.setCustomUserClaims(member.userId, {});

  await renderApp({ account: member });

  expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
});

test("suspension closes the member tabs at once", async () => {
  const member = await backend.createMember();
  await renderApp({ account: member });
  await screen.findByRole("tab", { name: "Card" });

  await backend.changeAccess(member, { memberStatus: "suspended" });

  await waitFor(() => expect(screen.queryByRole("tab", { name: "Card" })).not.toBeOnTheScreen());
});
