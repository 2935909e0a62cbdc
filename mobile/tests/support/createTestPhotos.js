import { randomUUID } from "node:crypto";
import { getPhotoGeometry } from "@fyraften/domain";
import { useEffect, useImperativeHandle } from "react";

const SOURCE_SIZE = { width: 300, height: 400 };

/** A photo service whose camera and gallery each give a new photo at once. */
export function createTestPhotos() {
  const base64ByUri = new Map();

  return {
    CameraView: TestCameraView,
    requestCameraPermission: jest.fn(async () => true),
    pickPhoto: jest.fn(async () => "file:///gallery/photo.heic"),
    getPendingPhoto: jest.fn(async () => null),
    preparePhoto: jest.fn(async ({ purpose }) => {
      const { size } = getPhotoGeometry({ purpose, ...SOURCE_SIZE });
      const uri = `file:///prepared/${randomUUID()}.jpg`;
      base64ByUri.set(uri, await backend.createTestJpeg(size));
      return { uri, ...size };
    }),
    readBase64: async (uri) => base64ByUri.get(uri) ?? null,
    deleteStoredPhotos: jest.fn(async () => base64ByUri.clear())
  };
}

function TestCameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: "file:///camera/photo.jpg", ...SOURCE_SIZE })
  }));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);
  return null;
}
