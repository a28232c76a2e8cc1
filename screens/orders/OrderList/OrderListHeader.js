import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import TextButton from "../../../components/TextButton.js";
import { canAdvanceOrder } from "../../../domain/orders/orderActions.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";
import { sizes, spacing } from "../../../theme/index.js";

/** Names the scope of the listed `orders`, and starts multi-select. */
export default function OrderListHeader({ orders = [], date, isSearching, selection }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const { formatPeriod } = useFormatters();
  const dateText = date ? formatPeriod(date, "longDate") : t("orders.list.allDates");
  const canSelect = !selection.isActive && orders.some((order) => canAdvanceOrder(staff, order));
  if (orders.length === 0 && !date) return null;

  return (
    <Row style={styles.header}>
      <Text variant="captionStrong" tone="secondary" style={styles.scope}>
        {isSearching ? t("orders.list.searchScope") : dateText}
      </Text>
      {canSelect && (
        <TextButton label={t("orders.selection.start")} onPress={selection.toggleActive} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.md },
  scope: { flex: 1 },
});
