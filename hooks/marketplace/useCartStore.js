import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Several users can share a phone, so each has their own cart. */
export const useCartStore = create(
  persist(() => ({ linesByUserId: {} }), {
    name: "carts",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Replaces the user's cart with `update(lines)`. */
export function updateCart(userId, update) {
  useCartStore.setState(({ linesByUserId }) => ({
    linesByUserId: { ...linesByUserId, [userId]: update(linesByUserId[userId] ?? []) },
  }));
}
