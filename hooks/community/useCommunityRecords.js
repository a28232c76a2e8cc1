// Live records of the selected community.
import * as queries from "../../data/community/queries.js";
import {
  getCashBookReference,
  getOverviewReference,
  getRecordReference,
} from "../../data/community/references.js";
import { getDuesRunId } from "../../domain/community/billingRun.js";
import { getMinSettledPeriod } from "../../domain/community/duesPlan.js";
import { listAdminBusinessIds } from "../../domain/community/roles.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useSearchQuery } from "../useSearchQuery.js";
import { useCommunity } from "./useCommunity.js";

function useParams(params) {
  return { ...params, communityId: useCommunity().community.id };
}

export function useCommunityRecord(collectionName, id) {
  return useLiveDocument("communityRecord", getRecordReference, useParams({ collectionName, id }));
}

export function useOverview() {
  return useLiveDocument("communityOverview", getOverviewReference, useParams());
}

export function useDirectory(searchText) {
  const params = useParams();
  return useSearchQuery(
    "communityDirectory",
    queries.queryDirectory,
    searchText,
    (searchToken) => ({ ...params, searchToken }),
  );
}

/** Returns the directory entries of the manager and the officers. */
export function useAdmins() {
  const params = useParams({ businessIds: listAdminBusinessIds(useCommunity().community) });
  return useLiveQuery("communityAdmins", queries.queryAdmins, params);
}

export function useMemberAccount(memberId) {
  return useCommunityRecord("memberAccounts", memberId);
}

/** `filter` is "active", "open", "admitted", "pending", "former", "settled" or "arrears". */
export function useMemberAccounts(filter, searchText = "") {
  const { community, currentPeriod, today } = useCommunity();
  const params = useParams({
    filter,
    ...(filter === "arrears" && { today }),
    ...(filter === "settled" && {
      minSettledPeriod: getMinSettledPeriod(community, currentPeriod),
    }),
  });
  return useSearchQuery("memberAccounts", queries.queryAccounts, searchText, (searchToken) => ({
    ...params,
    searchToken,
  }));
}

export function useOldestArrears() {
  const params = useParams({ today: useCommunity().today });
  return useLiveQuery("oldestArrears", queries.queryOldestArrears, params);
}

export function useBillingRun(runId) {
  return useCommunityRecord("billingRuns", runId);
}

/** `data` is null for a period that has no bills and has not been issued. */
export function useDuesRun(period) {
  return useBillingRun(getDuesRunId(period));
}

export function useBillingRuns() {
  return usePaginatedQuery("billingRuns", queries.queryBillingRuns, useParams());
}

export function useBill(billId) {
  return useCommunityRecord("bills", billId);
}

/** `filter` is "all", "unpaid" or "paid". */
export function useRunBills(runId, filter) {
  return usePaginatedQuery("runBills", queries.queryRunBills, useParams({ runId, filter }));
}

export function useLatestBills(memberId) {
  return useLiveQuery("latestBills", queries.queryLatestBills, useParams({ memberId }));
}

/** `collectionName` is "bills", "payments" or "paymentProofs". */
export function useMemberHistory(memberId, collectionName) {
  const params = useParams({ memberId, collectionName });
  return usePaginatedQuery("memberHistory", queries.queryMemberHistory, params);
}

export function useDuesPayment(paymentId) {
  return useCommunityRecord("payments", paymentId);
}

export function usePeriodPayments(period) {
  return usePaginatedQuery(
    "periodDuesPayments",
    queries.queryPeriodPayments,
    useParams({ period }),
  );
}

export function useProof(proofId) {
  return useCommunityRecord("paymentProofs", proofId);
}

export function useLatestProof(memberId) {
  const result = useLiveQuery("latestProof", queries.queryLatestProof, useParams({ memberId }));
  return { ...result, data: result.data && (result.data[0] ?? null) };
}

export function usePendingProofs() {
  return usePaginatedQuery("pendingProofs", queries.queryPendingProofs, useParams());
}

export function useOldestPendingProofs() {
  return useLiveQuery("oldestPendingProofs", queries.queryOldestPendingProofs, useParams());
}

/** Disabled for a former member, who cannot read the cash book. */
export function useCashBook() {
  const params = useParams();
  const { isActiveMember } = useCommunity();
  return useLiveDocument("cashBook", getCashBookReference, isActiveMember ? params : null);
}

export function useCashEntry(entryId) {
  return useCommunityRecord("cashEntries", entryId);
}

export function useCashEntries(period) {
  return usePaginatedQuery("cashBookEntries", queries.queryCashEntries, useParams({ period }));
}
