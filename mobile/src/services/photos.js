import { getPhotoGeometry, MAX_IMAGE_BYTES } from "@fyraften/domain";
import { Camera, CameraView } from "expo-camera";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

export const photos = {
  CameraView,

  /** Resolves to true when the camera may be used. */
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  /** Resolves to the chosen file's URI, or null. The system's picker needs no permission. */
  async pickPhoto({ purpose }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsEditing: purpose === "member_photo",
      aspect: [1, 1]
    });
    return getPickedUri(result);
  },

  /** Resolves to the URI that was picked while Android had stopped the app, or null. */
  getPendingPhoto: async () => getPickedUri(await getPendingResultAsync()),

  /** Converts any image into an upright JPEG for `purpose`. Resolves to `{ uri, width, height }`. */
  async preparePhoto({ uri, purpose }) {
    const image = await renderForPurpose(uri, purpose).finally(() => deleteCachedCopy(uri));
    const file = await saveWithinLimit(image);
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    await file.move(directory);
    return { uri: file.uri, width: image.width, height: image.height };
  },

  /** Resolves to null when the system has evicted the file. */
  async readBase64(uri) {
    const file = new File(uri);
    return file.exists ? file.base64() : null;
  },

  async deleteStoredPhotos() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  }
};

// The cache survives a restart, and unlike the document directory it is left out of cloud backups.
function getPhotoDirectory() {
  return new Directory(Paths.cache, "preparedPhotos");
}

function getPickedUri(result) {
  return result?.assets?.[0].uri ?? null;
}

// The size is read after decoding, because a picker can report it before the EXIF rotation.
async function renderForPurpose(uri, purpose) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const { width, height } = await context.renderAsync();
    const { crop, size } = getPhotoGeometry({ purpose, width, height });
    return await context.crop(crop).resize(size).renderAsync();
  } finally {
    context.release();
  }
}

async function saveWithinLimit(image) {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const file = new File(uri);
    if (file.size <= MAX_IMAGE_BYTES) return file;
    file.delete();
  }
  throw new Error(`the JPEG exceeds ${MAX_IMAGE_BYTES} bytes at every quality`);
}

// The camera and the picker leave a full-size copy, which can show an uncovered payslip.
function deleteCachedCopy(uri) {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
