import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { reviveDate, serializeDate } from "../utils/dateJson.js";

// Unsaved photos could exceed Android's limit of 2 MB for one stored value.
function serializeWithoutPhotos(key, value) {
  if (key === "photos") return [];
  if (key === "photo") return null;
  return serializeDate.call(this, key, value);
}

/**
 * The saves whose commit got no response, by user and scope. They outlive the form and a restart,
 * so that entering one again cannot record the same money under a new id.
 */
export const useInterruptionStore = create(
  persist(() => ({}), {
    name: "interruptedSaves",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage, {
      replacer: serializeWithoutPhotos,
      reviver: reviveDate,
    }),
  }),
);
