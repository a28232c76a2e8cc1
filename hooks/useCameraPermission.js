import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDevice } from "./useDevice.js";

/** Requests the camera on mount. Returns "pending", "granted" or "denied". */
export function useCameraPermission() {
  const { camera } = useDevice();
  const [status, setStatus] = useState("pending");

  useEffect(() => {
    function applyPermission({ granted }) {
      setStatus(granted ? "granted" : "denied");
    }
    camera.requestPermission().then(applyPermission);
    // The user may return from the system settings with a changed permission.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") camera.getPermission().then(applyPermission);
    });
    return () => subscription.remove();
  }, [camera]);

  return status;
}
