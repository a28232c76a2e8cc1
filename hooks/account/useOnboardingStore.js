import { create } from "zustand";

/** Registration replaces the navigator, so its second step cannot be a route parameter. */
export const useOnboardingStore = create(() => ({ nextRouteName: null }));

export function setNextOnboardingRoute(nextRouteName) {
  useOnboardingStore.setState({ nextRouteName });
}
