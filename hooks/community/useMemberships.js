import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { queryMemberships } from "../../data/community/businessQueries.js";
import { getCommunityReference } from "../../data/community/references.js";
import { wasAdmitted } from "../../domain/community/memberAccount.js";
import { useLiveDocument, useLiveQuery } from "../useLiveData.js";

const useSelectionStore = create(
  persist(() => ({ communityId: null }), {
    name: "selectedCommunity",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectCommunity(communityId) {
  useSelectionStore.setState({ communityId });
}

/** A membership's `id` is its community's id. */
export function useMemberships() {
  return useLiveQuery("memberships", queryMemberships);
}

/** `data` is the selected membership, or else the newest one; null when there is none. */
export function useSelectedMembership() {
  const communityId = useSelectionStore((state) => state.communityId);
  const { data: memberships, ...result } = useMemberships();
  const selectedMembership = memberships?.find(({ id }) => id === communityId);
  return { ...result, data: memberships && (selectedMembership ?? memberships[0] ?? null) };
}

/** Disabled without `membership`, and for an applicant, who cannot read the community. */
export function useMembershipCommunity(membership) {
  const params = membership && wasAdmitted(membership) ? { communityId: membership.id } : null;
  return useLiveDocument("community", getCommunityReference, params);
}
