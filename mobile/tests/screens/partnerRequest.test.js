import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { renderApp } from "../support/renderApp";
import { pressControl } from "../support/userActions";

async function signInAsPartner({ userId }) {
  const app = await renderApp();
  await pressControl("Become a partner");
  await app.services.auth.signIn(await backend.auth.createCustomToken(userId));
  return app;
}

test("a declined request is sent again with its fields prefilled", async () => {
  const { requestId, requester, name } = await backend.createPartnerRequest();
  await backend.call("declinePartnerRequest", await backend.createReviewer(), {
    requestId,
    note: "Is the house number right?"
  });
  await signInAsPartner(requester);
  await screen.findByText("Is the house number right?");

  await pressControl("Change and resend");
  await pressControl("Send request");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(screen.getByText(name)).toBeOnTheScreen();
});

test("an approval that arrives while the app is closed opens the dashboard at the next start", async () => {
  const { requestId, requester } = await backend.createPartnerRequest();
  const app = await signInAsPartner(requester);
  await screen.findByText("Pending");
  await app.close();
  await backend.call("approvePartnerRequest", await backend.createReviewer(), { requestId });

  await app.restart();

  expect(await screen.findByText("0 of 3 done")).toBeOnTheScreen();
});

test("a member goes back from the partner request to her own tabs", async () => {
  await signInAsPartner(await backend.createMember());
  await screen.findByRole("button", { name: "Describe your venue" });

  await pressControl("Back");

  expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the back button takes a member from the partner request to her own tabs", async () => {
    await signInAsPartner(await backend.createMember());
    await screen.findByRole("button", { name: "Describe your venue" });

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
  });
}
