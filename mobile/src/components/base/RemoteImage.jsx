import { Image } from "expo-image";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useDevice } from "./DeviceContext";

const FADE_DURATION_MS = 200;

/**
 * Fills its parent with the image at `imageUrl`, a path below the functions' base URL or a local
 * URI. It is transparent until loaded, so the parent draws the fallback. Other props go to Image.
 */
export function RemoteImage({
  imageUrl,
  isThumbnail = false,
  isPublic = false,
  onError,
  ...imageProps
}) {
  const source = useImageSource({ imageUrl, isThumbnail, isPublic });
  const { isOnline } = useDevice();
  const [hasFailedOffline, setHasFailedOffline] = useState(false);
  if (!source) return null;

  function handleError(event) {
    if (!isOnline) setHasFailedOffline(true);
    onError?.(event);
  }

  // expo-image does not retry a failed request, so a new key repeats it on reconnect.
  return (
    <Image
      key={hasFailedOffline && isOnline ? "retry" : "initial"}
      source={source}
      recyclingKey={imageUrl}
      cachePolicy="memory-disk"
      contentFit="cover"
      transition={FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
      onError={handleError}
      {...imageProps}
    />
  );
}

function useImageSource({ imageUrl, isThumbnail, isPublic }) {
  const { idToken, imageBaseUrl, isOnline } = useDevice();
  const bearerToken = isPublic ? null : idToken;
  const isWaitingForToken = bearerToken === undefined && isOnline;

  return useMemo(() => {
    if (!imageUrl) return null;
    if (!imageUrl.startsWith("/")) return { uri: imageUrl };
    if (isWaitingForToken) return null;

    const uri = `${imageBaseUrl}${imageUrl}${isThumbnail ? "?size=thumbnail" : ""}`;
    // The cache key leaves the token out, so a stored image still shows when the token has expired.
    return {
      uri,
      cacheKey: uri,
      ...(bearerToken && { headers: { Authorization: `Bearer ${bearerToken}` } })
    };
  }, [bearerToken, imageBaseUrl, imageUrl, isThumbnail, isWaitingForToken]);
}
