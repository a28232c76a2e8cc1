import { create } from "zustand";

/**
 * `user` is undefined until Auth has restored its state. A null `selectedBranchId` is all branches.
 * `signOutCode` is the error code that explains why the last sign-in ended.
 */
export const useSessionStore = create(() => ({
  user: undefined,
  token: null,
  selectedBranchId: null,
  signOutCode: null,
}));

export function setUser(user) {
  // A branch can be selected from the offline copy before Auth has restored its user.
  if (useSessionStore.getState().user !== undefined) selectBranch(null);
  useSessionStore.setState({ user });
  if (user !== null) setSignOutCode(null);
}

export function setToken(token) {
  useSessionStore.setState({ token });
}

export function setSignOutCode(signOutCode) {
  useSessionStore.setState({ signOutCode });
}

export function selectBranch(selectedBranchId) {
  useSessionStore.setState({ selectedBranchId });
}
