import { useEffect, useImperativeHandle, useRef } from "react";

const VIDEO_STYLE = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" };

/** Stands in for expo-camera's CameraView with the computer's webcam. */
export function BrowserCameraView({ ref, onCameraReady, onMountError }) {
  const videoRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;
    const request = navigator.mediaDevices.getUserMedia({ video: true });
    request.then((stream) => (video.srcObject = stream), onMountError);
    return () => {
      request.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => {}
      );
    };
  }, [onMountError]);

  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const { videoWidth: width, videoHeight: height } = videoRef.current;
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      canvas.getContext("2d").drawImage(videoRef.current, 0, 0);
      return { uri: canvas.toDataURL("image/jpeg"), width, height };
    }
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={VIDEO_STYLE}
      onPlaying={onCameraReady}
    />
  );
}
