import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import Text, { MAX_COMPACT_FONT_SCALE } from "../../components/Text.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import { useElapsedDayFormatter } from "./useElapsedDayFormatter.js";

function Figure({ label, value }) {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="section" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Column>
  );
}

export default function CustomerTotals({ customer: { lastVisitAt, orderCount, totalSpendIdr } }) {
  const { t } = useTranslation();
  const formatElapsedDays = useElapsedDayFormatter();

  return (
    <Card>
      <Row wrap>
        <Figure
          label={t("customers.lastVisit")}
          value={lastVisitAt ? formatElapsedDays(lastVisitAt) : t("customers.neverVisited")}
        />
        <Figure label={t("customers.orderCount")} value={formatInteger(orderCount)} />
        <Figure label={t("customers.totalSpend")} value={formatRupiah(totalSpendIdr)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
