import { useEffect } from "react";
import { create } from "zustand";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { useOwnCashSession } from "../../../hooks/cash/useCashSessions.js";
import { useCustomerSearch } from "../../../hooks/customers/useCustomers.js";
import { useReceiptSettings } from "../../../hooks/receipts/useReceiptSettings.js";
import { useServices } from "../../../hooks/services/useServices.js";
import { useClient } from "../../../hooks/useClient.js";
import { useHasRole } from "../../../hooks/useSession.js";

const usePointOfSaleStore = create(() => ({ userId: null }));

/** Starts PointOfSaleListeners, so that a user who takes no order never pays for their reads. */
export function useStartPointOfSaleListeners() {
  const { userId } = useClient();
  useEffect(() => usePointOfSaleStore.setState({ userId }), [userId]);
}

function Listeners() {
  useServices();
  useCustomerSearch("");
  useOwnCashSession();
  useReceiptSettings();
  return null;
}

/**
 * Keeps the records that every sale needs subscribed between sales. The SDK shares one target
 * among equal queries, so a later order opens without a read or a round trip.
 */
export default function PointOfSaleListeners() {
  const { userId } = useClient();
  const isCashier = useHasRole(CASHIER_ROLES);
  const isStarted = usePointOfSaleStore((state) => state.userId === userId);
  return isStarted && isCashier ? <Listeners /> : null;
}
