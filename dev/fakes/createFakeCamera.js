import { useEffect, useImperativeHandle } from "react";
import { Image } from "react-native";
import { SAMPLE_IMAGE } from "./samplePhoto.js";

/** Set `isGranted` to control the permission; `emitScan(text)` reaches the mounted scanner. */
export function createFakeCamera() {
  const scanHandlers = new Set();

  function CameraView({ ref, onCameraReady, onBarcodeScanned, style }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => SAMPLE_IMAGE }));

    useEffect(() => {
      onCameraReady?.();
    }, [onCameraReady]);

    useEffect(() => {
      if (!onBarcodeScanned) return undefined;
      scanHandlers.add(onBarcodeScanned);
      return () => scanHandlers.delete(onBarcodeScanned);
    }, [onBarcodeScanned]);

    return onBarcodeScanned ? null : <Image source={{ uri: SAMPLE_IMAGE.uri }} style={style} />;
  }

  const camera = {
    CameraView,
    isGranted: true,
    getPermission: async () => ({ granted: camera.isGranted }),
    requestPermission: async () => ({ granted: camera.isGranted }),
    isScanning: () => scanHandlers.size > 0,
    emitScan: (text) =>
      [...scanHandlers].forEach((handleScan) => handleScan({ type: "qr", data: text })),
  };
  return camera;
}
