import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const TOAST_DURATIONS_MS = { success: 2500, danger: 5000 };

export const useToastStore = create(() => ({ toast: null }));

let hideTimeoutId;

export function hideToast() {
  clearTimeout(hideTimeoutId);
  useToastStore.setState({ toast: null });
}

/** `tone` is "success" or "danger". */
export function showToast(message, tone = "success") {
  clearTimeout(hideTimeoutId);
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
  hideTimeoutId = setTimeout(hideToast, TOAST_DURATIONS_MS[tone]);
}
