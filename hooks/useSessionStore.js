import { create } from "zustand";

/** `user` is undefined until Auth has restored its state. A null `selectedBranchId` is all branches. */
export const useSessionStore = create(() => ({ user: undefined, selectedBranchId: null }));

export function setUser(user) {
  useSessionStore.setState({ user, selectedBranchId: null });
}

export function selectBranch(selectedBranchId) {
  useSessionStore.setState({ selectedBranchId });
}
