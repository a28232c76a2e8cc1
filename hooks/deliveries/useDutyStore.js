import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useClient } from "../useClient.js";

/** Duty is state of this device, so that a driver can end it while offline. */
export const useDutyStore = create(
  persist(
    () => ({
      onDutyDriverId: null,
      isPublished: false,
      isRemovalPending: false,
      sharingError: null,
    }),
    {
      name: "duty",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ onDutyDriverId, isRemovalPending }) => ({ onDutyDriverId, isRemovalPending }),
    },
  ),
);

export function useIsOnDuty() {
  const { userId } = useClient();
  return useDutyStore((state) => state.onDutyDriverId === userId);
}

export function startDuty(driverId) {
  useDutyStore.setState({
    onDutyDriverId: driverId,
    isPublished: false,
    isRemovalPending: false,
    sharingError: null,
  });
}

export function endDuty(sharingError = null) {
  useDutyStore.setState({ onDutyDriverId: null, isRemovalPending: true, sharingError });
}

export function clearDuty() {
  useDutyStore.setState({ onDutyDriverId: null, sharingError: null });
}

export function markPublished() {
  useDutyStore.setState({ isPublished: true, sharingError: null });
}

export function setSharingError(sharingError) {
  useDutyStore.setState({ sharingError });
}
