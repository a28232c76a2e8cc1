import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Settings of this device. A null `language` follows the device's language. */
export const usePreferenceStore = create(
  persist(() => ({ language: null, paperWidthMm: 58, printMethod: "dialog" }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setLanguage(language) {
  usePreferenceStore.setState({ language });
}

export function setPaperWidth(paperWidthMm) {
  usePreferenceStore.setState({ paperWidthMm });
}

/** `printMethod` is "dialog" or "rawBt". */
export function setPrintMethod(printMethod) {
  usePreferenceStore.setState({ printMethod });
}
