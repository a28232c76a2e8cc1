import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
import ErrorText from "../../components/ErrorText.js";
import Row from "../../components/Row.js";
import { sumBy } from "../../domain/collections.js";
import {
  DASHBOARD_COUNT_LIMIT,
  DASHBOARD_LOW_STOCK_LIMIT,
  formatBoundedCount,
} from "../../domain/dashboard/dashboard.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import { IN_PROGRESS_STATUSES } from "../../domain/orders/orderStatus.js";
import { useOverdueCount, useStockItemCount } from "../../hooks/dashboard/useDashboard.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import FigureTile from "./FigureTile.js";

const TILE_GAP = 10;
// A longer amount does not fit half of a 360 dp screen.
const MAX_EXACT_AMOUNT_IDR = 9_999_999;

/** `receivables` is undefined for a role that cannot read money. */
export default function DashboardTiles({ statusCounts, receivables, lowStockCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCompactRupiah } = useFormatters();
  const overdue = useOverdueCount(statusCounts);
  const stockItems = useStockItemCount(lowStockCount);
  const overdueLabel = t("dashboard.overdue", {
    total: formatBoundedCount(overdue.count, DASHBOARD_COUNT_LIMIT),
  });
  const stockText = t("dashboard.itemCount", {
    count: stockItems.count,
    total: formatBoundedCount(stockItems.count, DASHBOARD_COUNT_LIMIT),
  });
  const lowStockLabel = t("dashboard.lowStock", {
    total: formatBoundedCount(lowStockCount, DASHBOARD_LOW_STOCK_LIMIT),
  });

  function formatAmount(amountIdr) {
    return amountIdr > MAX_EXACT_AMOUNT_IDR
      ? formatCompactRupiah(amountIdr)
      : formatRupiah(amountIdr);
  }

  function openOrders(status) {
    navigation.navigate("OrderList", { status });
  }

  return (
    <Column gap={TILE_GAP}>
      <Row align="stretch" gap={TILE_GAP}>
        <FigureTile
          icon="water-outline"
          tone="aqua"
          label={t("dashboard.inProgress")}
          value={formatInteger(sumBy(IN_PROGRESS_STATUSES, (status) => statusCounts[status]))}
          badge={overdue.count > 0 && { tone: "danger", label: overdueLabel }}
          onPress={() => openOrders("inProgress")}
        />
        <FigureTile
          icon="bag-check-outline"
          tone="success"
          label={t("orderStatuses.ready")}
          value={formatInteger(statusCounts.ready)}
          onPress={() => openOrders("ready")}
        />
      </Row>
      <Row align="stretch" gap={TILE_GAP}>
        {receivables ? (
          <FigureTile
            icon="wallet-outline"
            tone="warning"
            label={t("menu.entries.ReceivableList")}
            value={formatAmount(receivables.balanceIdr)}
            badge={
              receivables.orderCount > 0 && {
                tone: "warning",
                label: t("dashboard.unpaidCount", { count: receivables.orderCount }),
              }
            }
            onPress={() => navigation.navigate("ReceivableList")}
          />
        ) : (
          <FigureTile
            icon="basket-outline"
            tone="warning"
            label={t("dashboard.notWashed")}
            value={formatInteger(statusCounts.received)}
            onPress={() => openOrders("received")}
          />
        )}
        <FigureTile
          icon="cube-outline"
          tone="violet"
          label={t("dashboard.stock")}
          value={stockItems.count === undefined ? undefined : stockText}
          badge={lowStockCount > 0 && { tone: "danger", label: lowStockLabel }}
          onPress={() => navigation.navigate("Equipment", { section: "stock" })}
        />
      </Row>
      <ErrorText error={overdue.error ?? stockItems.error} />
    </Column>
  );
}
