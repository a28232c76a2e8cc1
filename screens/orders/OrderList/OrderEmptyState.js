import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import { useLatestOrder } from "../../../hooks/orders/useOrders.js";
import { useCanOpenRoute } from "../../../hooks/useCanOpenRoute.js";

// These filters have their own text, because an empty list means that the work is done.
const WORK_FILTER_ILLUSTRATIONS = {
  received: "basket",
  processing: "washer",
  ready: "foldedClothes",
  active: "foldedClothes",
};

export default function OrderEmptyState({ filters: { filter, date, clear } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreateOrder = useCanOpenRoute()("NewOrder");
  const latestOrder = useLatestOrder();
  if (latestOrder.isLoading) return null;

  if (latestOrder.data === null) {
    const action = { label: t("orderList.create"), onPress: () => navigation.navigate("NewOrder") };
    return (
      <EmptyState
        illustration="basket"
        title={t("orderList.empty.all.title")}
        hint={
          canCreateOrder ? t("orderList.empty.all.hint") : t("orderList.empty.all.operatorHint")
        }
        action={canCreateOrder && action}
      />
    );
  }

  if (!date && filter in WORK_FILTER_ILLUSTRATIONS) {
    return (
      <EmptyState
        illustration={WORK_FILTER_ILLUSTRATIONS[filter]}
        title={t(`orderList.empty.${filter}.title`)}
        hint={t(`orderList.empty.${filter}.hint`)}
      />
    );
  }

  return (
    <EmptyState
      illustration="basket"
      title={t("orderList.empty.filtered.title")}
      hint={t("orderList.empty.filtered.hint")}
      action={{
        label: t("orderList.clearFilters"),
        icon: "close",
        variant: "tonal",
        onPress: clear,
      }}
    />
  );
}
