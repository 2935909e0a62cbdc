import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "../state/ServicesContext";
import { useUserStorage } from "../state/session/SessionProvider";

const PICKER_PURPOSE_KEY = "photoPickerPurpose";

/**
 * Gets a photo for `purpose` from the camera or the gallery, and calls `onChange` with
 * `{ uri, width, height }`. PhotoSourceButtons draws the result's controls.
 */
export function usePhotoChoice({ purpose, onChange }) {
  const { photos } = useServices();
  const userStorage = useUserStorage();
  const [cameraStatus, setCameraStatus] = useState("closed");

  const { mutate: loadPhoto, ...loading } = useMutation({
    async mutationFn(getSourceUri) {
      const uri = await getSourceUri();
      return uri && photos.preparePhoto({ uri, purpose });
    },
    onSuccess(photo) {
      if (photo) onChange(photo);
    }
  });

  // Android can stop the app while the picker is open. The stored purpose tells the restarted app
  // which field the picked photo belongs to.
  useEffect(() => {
    userStorage.getRecord(PICKER_PURPOSE_KEY).then((pickerPurpose) => {
      if (pickerPurpose !== purpose) return;
      userStorage.removeRecord(PICKER_PURPOSE_KEY);
      loadPhoto(() => photos.getPendingPhoto());
    });
  }, [loadPhoto, photos, purpose, userStorage]);

  async function pickFromGallery() {
    await userStorage.setRecord(PICKER_PURPOSE_KEY, purpose);
    try {
      return await photos.pickPhoto({ purpose });
    } finally {
      await userStorage.removeRecord(PICKER_PURPOSE_KEY);
    }
  }

  return {
    purpose,
    isLoading: loading.isPending,
    hasFailed: loading.isError,
    isCameraOpen: cameraStatus === "open",
    isCameraDenied: cameraStatus === "denied",
    async openCamera() {
      loading.reset();
      setCameraStatus((await photos.requestCameraPermission()) ? "open" : "denied");
    },
    closeCamera: () => setCameraStatus("closed"),
    acceptCapture(uri) {
      setCameraStatus("closed");
      loadPhoto(() => uri);
    },
    openGallery() {
      setCameraStatus("closed");
      loadPhoto(pickFromGallery);
    }
  };
}
