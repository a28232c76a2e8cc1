import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";
import { advanceOrders } from "../../../data/orders/orderWorkflows.js";
import { canAdvanceOrder } from "../../../domain/orders/orderActions.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSession } from "../../../hooks/useSession.js";
import { useStableCallback } from "../../../hooks/useStableCallback.js";
import { showToast } from "../../../hooks/useToastStore.js";

/**
 * Multi-select advance among `listedOrders`. `orders` holds the selected ones that are still
 * listed, each as it was when selected, so an order that another device advances meanwhile does not
 * move a second step. `results` is set when the outcome needs attention: a failure, or a ready order.
 */
export function useOrderSelection(listedOrders = []) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const [selectedOrders, setSelectedOrders] = useState(null);
  const [results, setResults] = useState(null);
  const isActive = selectedOrders !== null;

  const mutation = useMutation(advanceOrders, {
    onSuccess(newResults) {
      setSelectedOrders(null);
      if (newResults.some(({ error, status }) => error || status === "ready")) {
        setResults(newResults);
      } else {
        showToast(t("orderList.selection.advanced", { count: newResults.length }));
      }
    },
  });

  // Each saved order leaves the list before the whole batch has finished.
  const orders = (selectedOrders ?? []).filter(
    ({ id }) => mutation.isPending || listedOrders.some((order) => order.id === id),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setSelectedOrders(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  function includesOrder(order) {
    return orders.some(({ id }) => id === order.id);
  }

  const toggleOrder = useStableCallback((order) =>
    setSelectedOrders(
      includesOrder(order) ? orders.filter(({ id }) => id !== order.id) : [...orders, order],
    ),
  );

  return {
    isActive,
    canStart: !isActive && listedOrders.some((order) => canAdvanceOrder(staff, order)),
    orders,
    results,
    mutation,
    includesOrder,
    toggleOrder,
    toggleActive: () => setSelectedOrders(isActive ? null : []),
    dismissResults: () => setResults(null),
  };
}
