import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { hideToast, useToastStore } from "../hooks/useToastStore.js";
import Toast from "./Toast.js";

const TOAST_DURATIONS_MS = { success: 2500, danger: 5000 };

export default function ToastHost() {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return <Toast />;
}
