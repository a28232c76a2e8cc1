import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import Divider from "../../components/Divider.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { formatInteger } from "../../domain/money.js";
import { listTotals } from "./importDisplay.js";

/** Each of `counts` is `{ name, count, tone }`. */
export default function ImportSummary({ counts, totals = {} }) {
  const { t } = useTranslation();
  const totalRows = listTotals(t, totals);

  return (
    <Card>
      <Row gap={0} align="flex-start">
        {counts.map(({ name, count, tone }) => (
          <View
            key={name}
            accessible
            aria-label={`${t(`imports.counts.${name}`)}: ${count}`}
            style={styles.count}
          >
            <Text variant="title" tone={count > 0 ? tone : "secondary"}>
              {formatInteger(count)}
            </Text>
            <Text variant="caption" tone="secondary">
              {t(`imports.counts.${name}`)}
            </Text>
          </View>
        ))}
      </Row>
      {totalRows.length > 0 && <Divider isDashed />}
      {totalRows.map(({ label, value }) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
});
