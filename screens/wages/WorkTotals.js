import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { listGroupItems, RATE_GROUPS } from "../../domain/wages/workItems.js";
import { sumWorkRows } from "../../domain/wages/workLog.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";

/** The quantities of `rows`, in one column for each rate group that has any. */
export default function WorkTotals({ rows }) {
  const { t } = useTranslation();
  const { formatItemQuantity } = useWageFormatters();
  const quantities = sumWorkRows(rows);

  function renderGroup(group) {
    const items = listGroupItems(group).filter((item) => item in quantities);
    if (items.length === 0) return null;
    return (
      <Column key={group} accessible style={styles.group}>
        <Text variant="caption" tone="inverse">
          {t(`wages.tasks.${group}`)}
        </Text>
        {items.map((item, index) => (
          <Text key={item} variant={index === 0 ? "section" : "label"} tone="inverse">
            {formatItemQuantity(item, quantities[item])}
          </Text>
        ))}
      </Column>
    );
  }

  return (
    <HeroCard>
      <Text role="heading" variant="label" tone="inverse">
        {t("wages.work.total")}
      </Text>
      <Row wrap align="flex-start">
        {RATE_GROUPS.map(renderGroup)}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, minWidth: "30%" },
});
