import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  queryAdminOverviews,
  queryOwnAccountsWithBalance,
  queryOwnNewestBills,
} from "../../data/community/businessQueries.js";
import { sumBy } from "../../domain/collections.js";
import { getBillBalance, isBillOpen } from "../../domain/community/bill.js";
import { projectOpenBills } from "../../domain/community/paymentProof.js";
import { getServerTime } from "../../utils/serverTime.js";
import { useLiveQuery } from "../useLiveData.js";
import { useNewRecordNotification } from "../useNewRecordNotification.js";
import { useBillTitleFormatter } from "./useCommunityFormatters.js";
import { useMemberships } from "./useMemberships.js";

/**
 * Returns a Map from community id to the number of items that await the user: unread announcements,
 * with the proofs and applications where they are an admin, and their own unpaid bills elsewhere.
 */
export function usePendingItemCounts() {
  const { data: memberships = [] } = useMemberships();
  const { data: accounts = [] } = useLiveQuery("ownMemberAccounts", queryOwnAccountsWithBalance);
  const { data: overviews = [] } = useLiveQuery("adminOverviews", queryAdminOverviews);
  const taskCounts = new Map([
    ...accounts.map((account) => [account.communityId, projectOpenBills(account).length]),
    ...overviews.map(({ communityId, pendingProofCount, pendingMemberCount }) => [
      communityId,
      pendingProofCount + pendingMemberCount,
    ]),
  ]);
  return new Map(
    memberships.map(({ id, unreadAnnouncementIds }) => [
      id,
      unreadAnnouncementIds.length + (taskCounts.get(id) ?? 0),
    ]),
  );
}

function hasNewAnnouncement({ id, latestAnnouncement }, previousMemberships) {
  const previousMembership = previousMemberships.find((membership) => membership.id === id);
  return (
    latestAnnouncement?.publishedAt > (previousMembership?.latestAnnouncement?.publishedAt ?? 0)
  );
}

function useAnnouncementNotification() {
  const { t } = useTranslation();

  function describeAnnouncement({ communityName: name, latestAnnouncement: { title, isMeeting } }) {
    return {
      title,
      body: isMeeting
        ? t("community.notification.meeting", { name })
        : t("community.notification.announcement", { name }),
    };
  }

  useNewRecordNotification(useMemberships(), describeAnnouncement, hasNewAnnouncement);
}

function useNewBillNotification() {
  const { t } = useTranslation();
  const formatBillTitle = useBillTitleFormatter();
  const [mountedAt] = useState(getServerTime);

  function describeBill(bill) {
    return {
      title: t("community.notification.title", { title: formatBillTitle(bill) }),
      body: isBillOpen(bill)
        ? t("community.notification.unpaid", { amountIdr: getBillBalance(bill) })
        : t("community.notification.paid"),
    };
  }

  // A link or a merge adds the member's past bills to the query.
  function isNewBill(bill, previousBills) {
    return bill.createdAt >= mountedAt && previousBills.every(({ id }) => id !== bill.id);
  }

  useNewRecordNotification(
    useLiveQuery("ownNewestBills", queryOwnNewestBills),
    describeBill,
    isNewBill,
  );
}

/** The tab bar keeps this hook mounted, so it also announces new bills and announcements. */
export function useCommunityBadgeCount() {
  useNewBillNotification();
  useAnnouncementNotification();
  return sumBy([...usePendingItemCounts().values()], (count) => count);
}
