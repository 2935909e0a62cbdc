import { useQuery } from "@tanstack/react-query";
import { useServices } from "./ServicesContext";
import { useUserStorage } from "./session/SessionProvider";

const STORAGE_KEY = "cardPhoto";

/**
 * Returns the member's own photo as a data URI from the app's storage, or `photoUrl` until that copy
 * exists. The image cache is not enough: the system can empty it at any time.
 */
export function useCardPhotoUri(photoUrl) {
  const { images } = useServices();
  const userStorage = useUserStorage();

  async function loadPhoto() {
    const storedPhoto = await userStorage.getRecord(STORAGE_KEY);
    if (storedPhoto?.photoUrl === photoUrl) return storedPhoto.dataUri;

    const dataUri = await images.downloadAsDataUri(photoUrl);
    await userStorage.setRecord(STORAGE_KEY, { photoUrl, dataUri });
    return dataUri;
  }

  const { data: dataUri } = useQuery({
    queryKey: [STORAGE_KEY, photoUrl],
    queryFn: loadPhoto,
    enabled: Boolean(photoUrl),
    staleTime: Infinity,
    retry: 3
  });
  return dataUri ?? photoUrl;
}
