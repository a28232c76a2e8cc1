import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";

const FIGURE_FIELDS = ["salesIdr", "expensesIdr", "netIdr"];

/** Shows the sales, expenses and net of `figures` in full. Amounts that do not fit wrap. */
export default function ReportFigures({ figures, style }) {
  const { t } = useTranslation();

  return (
    <Row wrap gap={6} align="flex-start" style={style}>
      {FIGURE_FIELDS.map((field) => (
        <Column key={field} accessible style={styles.figure}>
          <Text variant="caption" tone="secondary">
            {t(`reports.figures.${field}`)}
          </Text>
          <Text
            variant="label"
            tone={figures[field] < 0 ? "danger" : "default"}
            style={styles.amount}
          >
            {formatRupiah(figures[field])}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: "30%" },
  // Three eight-digit amounts then fit in one row at a width of 360.
  amount: { letterSpacing: -0.3 },
});
