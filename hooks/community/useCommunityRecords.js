// Live records of the selected community.
import * as queries from "../../data/community/queries.js";
import {
  getCashBookReference,
  getOverviewReference,
  getRecordReference,
} from "../../data/community/references.js";
import { getDuesRunId } from "../../domain/community/billingRun.js";
import { toSearchToken } from "../../domain/search.js";
import { useDebouncedValue } from "../useDebouncedValue.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useCommunity } from "./useCommunity.js";

function useParams(params) {
  return { ...params, communityId: useCommunity().community.id };
}

function useSearchToken(searchText) {
  return useDebouncedValue(toSearchToken(searchText));
}

function useRecord(collectionName, id) {
  return useLiveDocument("communityRecord", getRecordReference, useParams({ collectionName, id }));
}

export function useOverview() {
  return useLiveDocument("communityOverview", getOverviewReference, useParams());
}

export function useDirectory(searchText) {
  const params = useParams({ searchToken: useSearchToken(searchText) });
  return usePaginatedQuery("communityDirectory", queries.queryDirectory, params);
}

export function useMemberAccount(memberId) {
  return useRecord("memberAccounts", memberId);
}

/** `filter` is "active", "pending", "former", "settled" or "arrears". */
export function useMemberAccounts(filter, searchText = "") {
  const { today } = useCommunity();
  const searchToken = useSearchToken(searchText);
  const params = useParams({ filter, searchToken, ...(filter === "arrears" && { today }) });
  return usePaginatedQuery("memberAccounts", queries.queryAccounts, params);
}

export function useOldestArrears() {
  const params = useParams({ today: useCommunity().today });
  return useLiveQuery("oldestArrears", queries.queryOldestArrears, params);
}

export function useBillingRun(runId) {
  return useRecord("billingRuns", runId);
}

/** `data` is null for a period that has not been issued. */
export function useDuesRun(period) {
  return useBillingRun(getDuesRunId(period));
}

export function useBillingRuns() {
  return usePaginatedQuery("billingRuns", queries.queryBillingRuns, useParams());
}

export function useBill(billId) {
  return useRecord("bills", billId);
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
  return useRecord("payments", paymentId);
}

export function usePeriodPayments(period) {
  return usePaginatedQuery(
    "periodDuesPayments",
    queries.queryPeriodPayments,
    useParams({ period }),
  );
}

export function useProof(proofId) {
  return useRecord("paymentProofs", proofId);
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
  return useRecord("cashEntries", entryId);
}

export function useCashEntries(period) {
  return usePaginatedQuery("cashBookEntries", queries.queryCashEntries, useParams({ period }));
}
