import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import TextButton from "../../../components/TextButton.js";
import { sizes, spacing } from "../../../theme/index.js";

/** `onSelect` adds the button that starts multi-select. */
export default function OrderGroupHeader({ group, tone, onSelect }) {
  const { t } = useTranslation();
  const { title, records, isComplete, isFirst } = group;

  return (
    <Row style={isFirst ? styles.firstHeader : styles.header}>
      <Text role="heading" variant="label" tone={tone} style={styles.title}>
        {`${title} · ${records.length}${isComplete ? "" : "+"}`}
      </Text>
      {onSelect && <TextButton label={t("orderList.selection.start")} onPress={onSelect} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  firstHeader: { minHeight: sizes.touchTarget },
  header: { paddingBottom: spacing.sm },
  title: { flex: 1 },
});
