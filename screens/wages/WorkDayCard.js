import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Column from "../../components/Column.js";
import Icon from "../../components/Icon.js";
import IconButton from "../../components/IconButton.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import Text from "../../components/Text.js";
import { groupBy } from "../../domain/collections.js";
import { listGroupItems, RATE_GROUPS, WORK_ITEMS } from "../../domain/wages/workItems.js";
import { sumWorkRows } from "../../domain/wages/workLog.js";
import { useCanOpenRoute } from "../../hooks/useCanOpenRoute.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";
import { sizes, spacing } from "../../theme/index.js";
import WorkItemIcon from "./WorkItemIcon.js";

/** A day's total for each task. The task whose key is `expandedKey` also lists its orders. */
export default function WorkDayCard({ date, rows, expandedKey, onExpand, onReassign }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenOrder = useCanOpenRoute()("OrderDetail");
  const { formatPeriod } = useFormatters();
  const { formatItemQuantity } = useWageFormatters();

  function formatQuantities(quantities) {
    return WORK_ITEMS.filter((item) => item in quantities)
      .map((item) => formatItemQuantity(item, quantities[item]))
      .join(" · ");
  }

  function renderOrder(row) {
    const reassignLabel = t("wages.work.reassign", {
      task: t(`wages.tasks.${row.task}`),
      code: row.orderCode,
    });
    return (
      <ListRow
        key={row.id}
        leading={<View style={styles.indent} />}
        title={row.orderCode}
        subtitle={formatQuantities(row.quantities)}
        action={
          onReassign && (
            <IconButton
              icon="swap-horizontal"
              label={reassignLabel}
              onPress={() => onReassign(row)}
            />
          )
        }
        onPress={
          canOpenOrder
            ? () => navigation.navigate("OrderDetail", { orderId: row.orderId })
            : undefined
        }
      />
    );
  }

  function renderTask([task, taskRows]) {
    const key = `${date}-${task}`;
    const isExpanded = key === expandedKey;
    const [iconItem] = listGroupItems(RATE_GROUPS.includes(task) ? task : "delivery");
    return [
      <ListRow
        key={key}
        aria-expanded={isExpanded}
        leading={<WorkItemIcon item={iconItem} />}
        title={`${t(`wages.tasks.${task}`)} · ${t("wages.work.orderCount", { count: taskRows.length })}`}
        subtitle={formatQuantities(sumWorkRows(taskRows))}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} tone="secondary" />
        }
        onPress={() => onExpand(isExpanded ? null : key)}
      />,
      ...(isExpanded ? taskRows.map(renderOrder) : []),
    ];
  }

  return (
    <Column gap={spacing.sm}>
      <Text role="heading" variant="label" tone="secondary">
        {formatPeriod(date, "weekdayDate")}
      </Text>
      <ListCard>{[...groupBy(rows, ({ task }) => task)].flatMap(renderTask)}</ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  indent: { width: sizes.rowLeading },
});
