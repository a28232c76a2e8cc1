import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import ProgressBar from "../../components/ProgressBar.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { formatRupiah } from "../../domain/money.js";
import { spacing } from "../../theme/index.js";
import { useSessionOpening } from "../cash/useSessionOpening.js";

function SessionLine({ cashSession }) {
  const { t } = useTranslation();
  const { isLeftOpen } = useSessionOpening(cashSession);
  const values = { name: cashSession.staffName, cashIdr: calculateExpectedCash(cashSession) };

  return (
    <Text
      variant={isLeftOpen ? "captionStrong" : "caption"}
      tone={isLeftOpen ? "warning" : "secondary"}
    >
      {isLeftOpen ? t("dashboard.sessionLeftOpen", values) : t("dashboard.session", values)}
    </Text>
  );
}

/**
 * A branch's revenue today and its open `cashSessions`, or `emptyText` without any. The bar compares
 * it with `maxRevenueIdr`. `revenueIdr` is undefined until it has loaded.
 */
export default function BranchRow({
  name,
  revenueIdr,
  maxRevenueIdr,
  cashSessions,
  emptyText,
  onPress,
}) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {cashSessions.map((cashSession) => (
          <SessionLine key={cashSession.id} cashSession={cashSession} />
        ))}
        {cashSessions.length === 0 && (
          <Text variant="caption" tone="secondary">
            {emptyText}
          </Text>
        )}
      </Column>
      <Column gap={spacing.xs} style={styles.revenue}>
        <Text variant="bodyStrong" align="right">
          {revenueIdr === undefined ? "–" : formatRupiah(revenueIdr)}
        </Text>
        {maxRevenueIdr > 0 && <ProgressBar label={name} value={revenueIdr} max={maxRevenueIdr} />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: 9,
  },
  revenue: { minWidth: 96 },
});
