import { create } from "zustand";

/**
 * Each user's unsaved order, which outlasts their sign-out on a shared device. It stays in memory,
 * because it holds a customer's details and photos.
 */
const useOrderDraftStore = create(() => ({}));

function getDraftKey({ userId, businessId }) {
  return `${userId}/${businessId}`;
}

/** Returns `{ customer, branchId, options, values }`, or null. */
export function getOrderDraft(client) {
  return useOrderDraftStore.getState()[getDraftKey(client)] ?? null;
}

export function setOrderDraft(client, draft) {
  useOrderDraftStore.setState({ [getDraftKey(client)]: draft });
}
