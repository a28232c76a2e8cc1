import { Camera, CameraView } from "expo-camera";

export const camera = {
  CameraView,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
};
