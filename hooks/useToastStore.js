import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

/** `tone` is "success" or "danger". */
export function showToast(message, tone = "success") {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
