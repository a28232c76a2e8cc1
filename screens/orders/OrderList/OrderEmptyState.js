import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import { useCanOpenRoute } from "../../../hooks/useCanOpenRoute.js";

const BROAD_FILTERS = ["active", "all"];

export default function OrderEmptyState({ filters: { filter, date } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreateOrder = useCanOpenRoute()("NewOrder");
  const createAction = {
    label: t("orders.list.create"),
    onPress: () => navigation.navigate("NewOrder"),
  };

  if (date || !BROAD_FILTERS.includes(filter)) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t("orders.list.filterEmptyTitle")}
        hint={t("orders.list.filterEmptyHint")}
      />
    );
  }

  return (
    <EmptyState
      icon="basket-outline"
      title={t("orders.list.emptyTitle")}
      hint={canCreateOrder ? t("orders.list.emptyHint") : t("orders.list.emptyOperatorHint")}
      action={canCreateOrder && createAction}
    />
  );
}
