import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  queryManagedOverviews,
  queryOwnAccountsWithBalance,
  queryOwnNewestBills,
} from "../../data/community/businessQueries.js";
import { sumBy } from "../../domain/collections.js";
import { getBillBalance, isBillOpen } from "../../domain/community/bill.js";
import { projectOpenBills } from "../../domain/community/paymentProof.js";
import { useLiveQuery } from "../useLiveData.js";
import { useNewRecordNotification } from "../useNewRecordNotification.js";
import { useBillTitleFormatter } from "./useCommunityFormatters.js";

/**
 * Returns a Map from community id to the number of items that await the user: proofs and
 * applications where they are the manager, and their own unpaid bills elsewhere.
 */
export function usePendingItemCounts() {
  const { data: accounts = [] } = useLiveQuery("ownMemberAccounts", queryOwnAccountsWithBalance);
  const { data: overviews = [] } = useLiveQuery("managedOverviews", queryManagedOverviews);
  return new Map([
    ...accounts.map((account) => [account.communityId, projectOpenBills(account).length]),
    ...overviews.map(({ communityId, pendingProofCount, pendingMemberCount }) => [
      communityId,
      pendingProofCount + pendingMemberCount,
    ]),
  ]);
}

function useNewBillNotification() {
  const { t } = useTranslation();
  const formatBillTitle = useBillTitleFormatter();
  const [mountedAt] = useState(() => new Date());

  function describeBill(bill) {
    return {
      title: t("community.notification.title", { title: formatBillTitle(bill) }),
      body: isBillOpen(bill)
        ? t("community.notification.unpaid", { amountIdr: getBillBalance(bill) })
        : t("community.notification.paid"),
    };
  }

  // Redeeming a personal code adds the member's past bills to the query.
  function isNewBill(bill, previousBills) {
    return bill.createdAt >= mountedAt && previousBills.every(({ id }) => id !== bill.id);
  }

  useNewRecordNotification(
    useLiveQuery("ownNewestBills", queryOwnNewestBills),
    describeBill,
    isNewBill,
  );
}

/** The tab bar keeps this hook mounted, so it also raises the notification of a new bill. */
export function useCommunityBadgeCount() {
  useNewBillNotification();
  return sumBy([...usePendingItemCounts().values()], (count) => count);
}
