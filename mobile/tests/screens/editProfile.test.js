import { screen, waitFor } from "@testing-library/react-native";
import { RequestError } from "../../src/utils/RequestError";
import { renderApp } from "../support/renderApp";
import { fillField, pressControl } from "../support/userActions";

async function openEditProfile() {
  await pressControl("Profile");
  await pressControl("Edit profile");
  await screen.findByLabelText("Workplace");
}

async function renderEditProfile() {
  const member = await backend.createMember();
  const app = await renderApp({ account: member });
  await openEditProfile();
  return { ...app, member };
}

function waitForFormToClose() {
  return screen.findByRole("heading", { name: "Profile" });
}

test("a new role and workplace are saved without a review", async () => {
  const { member } = await renderEditProfile();

  await pressControl("Chef", "radio");
  await fillField("Workplace", "Glød");
  await pressControl("Save");
  await waitForFormToClose();

  expect(await backend.database.get(`members/${member.userId}`)).toMatchObject({
    jobRole: "chef",
    workplace: "Glød"
  });
  expect(await backend.database.get(`profileChanges/${member.userId}`)).toBeNull();
});

test("a photo from the camera goes to a reviewer", async () => {
  await renderEditProfile();

  await pressControl("Add photo with the camera");
  await pressControl("Take the photo");
  await screen.findByLabelText("Chosen photo");
  await pressControl("Save");
  await waitForFormToClose();
  await pressControl("Edit profile");

  expect(await screen.findByText("Waiting for review")).toBeOnTheScreen();
  expect(screen.getByText("New photo")).toBeOnTheScreen();
});

test("withdrawing a change brings the name field back", async () => {
  const member = await backend.createMember({ fullName: "Liv Sandberg" });
  await backend.createProfileChange(member, { fullName: "Liv Holt" });
  await renderApp({ account: member });
  await openEditProfile();

  await pressControl("Withdraw");
  await pressControl("Withdraw the change");

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Liv Sandberg");
});

test("a retry after a failed save does not upload the photo again", async () => {
  const { services } = await renderEditProfile();
  await pressControl("Add photo from the gallery");
  await screen.findByLabelText("Chosen photo");
  const { call } = services.functions;
  const callSpy = jest
    .spyOn(services.functions, "call")
    .mockImplementationOnce(call)
    .mockRejectedValueOnce(new RequestError("timeout", "no response"));

  await pressControl("Save");
  await pressControl("Try again");
  await waitForFormToClose();

  expect(callSpy.mock.calls.map(([functionName]) => functionName)).toEqual([
    "uploadImage",
    "submitProfileChange",
    "submitProfileChange"
  ]);
});

test("a denied camera is explained, with a way to Settings", async () => {
  const { device } = await renderEditProfile();
  device.photos.requestCameraPermission.mockResolvedValue(false);

  await pressControl("Add photo with the camera");
  await pressControl("Settings");

  expect(screen.getByText(/isn't allowed to use the camera/)).toBeOnTheScreen();
  expect(device.linking.openSettings).toHaveBeenCalled();
});

test("a photo picked while Android stopped the app is in its field after the restart", async () => {
  const { device, restart } = await renderEditProfile();
  device.photos.pickPhoto.mockReturnValue(new Promise(() => {}));
  await pressControl("Add photo from the gallery");
  await waitFor(() => expect(device.photos.pickPhoto).toHaveBeenCalled());
  device.photos.getPendingPhoto.mockResolvedValue("file:///gallery/pending.jpg");

  await restart();
  await openEditProfile();

  expect(await screen.findByLabelText("Chosen photo")).toBeOnTheScreen();
});
