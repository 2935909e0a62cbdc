import { getPhotoGeometry } from "@fyraften/domain";
import { BrowserCameraView } from "./BrowserCameraView";
import { readPreviewSettings } from "./previewSettings";

const JPEG_QUALITY = 0.8;

/** Stands in for the phone's photo service. A prepared photo is a data URI, so a draft holds it. */
export const browserPhotos = {
  CameraView: BrowserCameraView,
  requestCameraPermission: async () => !readPreviewSettings().isCameraDenied,
  pickPhoto,
  getPendingPhoto: async () => null,
  preparePhoto,
  readBase64: async (uri) => uri.split(",")[1],
  deleteStoredPhotos: async () => {}
};

function pickPhoto() {
  return new Promise((resolve) => {
    Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      onchange: ({ target }) => resolve(URL.createObjectURL(target.files[0])),
      oncancel: () => resolve(null)
    }).click();
  });
}

async function preparePhoto({ uri, purpose }) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { crop, size } = getPhotoGeometry({ purpose, width: bitmap.width, height: bitmap.height });
  const canvas = Object.assign(document.createElement("canvas"), size);
  const sourceRectangle = [crop.originX, crop.originY, crop.width, crop.height];
  canvas.getContext("2d").drawImage(bitmap, ...sourceRectangle, 0, 0, size.width, size.height);
  return { uri: canvas.toDataURL("image/jpeg", JPEG_QUALITY), ...size };
}
