import { MAX_IMAGE_BYTES } from "@fyraften/domain";
import nativeCamera from "expo-camera/build/ExpoCameraManager";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import nativePicker from "expo-image-picker/src/ExponentImagePicker";
import { photos } from "../../src/services/photos";

// Each package's JavaScript runs for real; only the native modules below it are replaced.
jest.mock("expo-camera/build/ExpoCameraManager", () => ({}));
jest.mock("expo-image-picker/src/ExponentImagePicker", () => ({}));
jest.mock("expo-image-manipulator/src/NativeImageManipulatorModule", () => ({
  manipulate: jest.fn()
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: "file:///picked.heic" }] };
let fileCount = 0;

function createCachedFile(byteCount = 3) {
  fileCount += 1;
  const file = new File(Paths.cache, `image-${fileCount}.jpg`);
  file.create();
  file.write(new Uint8Array(byteCount));
  return file;
}

/** Decodes every source to 3000 by 4000 pixels. `getByteCount` gives a saved file's size. */
function mockManipulator(getByteCount = () => 3) {
  let size = { width: 3000, height: 4000 };
  const saveAsync = jest.fn(async (options) => createCachedFile(getByteCount(options)));
  const context = {
    crop: jest.fn(() => context),
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    renderAsync: async () => ({ ...size, saveAsync }),
    release() {}
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { crop: context.crop, saveAsync };
}

function prepareProof(file = createCachedFile()) {
  return photos.preparePhoto({ uri: file.uri, purpose: "proof" });
}

test("a denied camera permission gives false", async () => {
  nativeCamera.requestCameraPermissionsAsync = async () => ({ status: "denied", granted: false });

  expect(await photos.requestCameraPermission()).toBe(false);
});

test.each([
  ["member_photo", true],
  ["proof", false]
])("the picker for a %s has allowsEditing %s", async (purpose, allowsEditing) => {
  nativePicker.launchImageLibraryAsync = jest.fn(async () => PICKER_RESULT);

  expect(await photos.pickPhoto({ purpose })).toBe("file:///picked.heic");
  expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["images"], allowsEditing })
  );
});

test("a cancelled picker gives null", async () => {
  nativePicker.launchImageLibraryAsync = async () => ({ canceled: true, assets: null });

  expect(await photos.pickPhoto({ purpose: "proof" })).toBeNull();
});

test("a photo picked while the app was stopped is recovered", async () => {
  nativePicker.getPendingResultAsync = async () => PICKER_RESULT;

  expect(await photos.getPendingPhoto()).toBe("file:///picked.heic");
});

test("nothing is pending where the native module lacks getPendingResultAsync", async () => {
  nativePicker.getPendingResultAsync = undefined;

  expect(await photos.getPendingPhoto()).toBeNull();
});

test("a member's photo becomes a 1024-pixel square JPEG", async () => {
  const { crop, saveAsync } = mockManipulator();

  const photo = await photos.preparePhoto({ uri: "file:///picked.heic", purpose: "member_photo" });

  expect(crop).toHaveBeenCalledWith({ originX: 0, originY: 500, width: 3000, height: 3000 });
  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
  expect(photo).toMatchObject({ width: 1024, height: 1024 });
});

test("the quality drops until the file is within 2 MB", async () => {
  mockManipulator(({ compress }) => (compress > 0.6 ? MAX_IMAGE_BYTES + 1 : 100));

  const { uri } = await prepareProof();

  expect(new File(uri).size).toBe(100);
});

test("the camera's full-size copy is deleted", async () => {
  mockManipulator();
  const source = createCachedFile();

  await prepareProof(source);

  expect(source.exists).toBe(false);
});

test("a prepared photo can be read as base64", async () => {
  mockManipulator();

  const { uri } = await prepareProof();

  expect(await photos.readBase64(uri)).toBe("AAAA");
});

test("a prepared photo is gone after deleteStoredPhotos", async () => {
  mockManipulator();
  const { uri } = await prepareProof();

  await photos.deleteStoredPhotos();

  expect(await photos.readBase64(uri)).toBeNull();
});
