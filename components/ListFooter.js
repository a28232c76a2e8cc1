import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useIsOnline } from "../hooks/useIsOnline.js";
import { colors, spacing } from "../theme/index.js";
import Button from "./Button.js";
import Column from "./Column.js";
import Text from "./Text.js";

/** The end of a paginated `result` that has more: a spinner, or the offer to continue a search. */
export default function ListFooter({ result }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!result.hasMore || !isOnline) return null;
  if (!result.continueSearch) {
    return <ActivityIndicator color={colors.primary} style={styles.footer} />;
  }
  return (
    <Column align="center" gap={spacing.sm} style={styles.footer}>
      <Text variant="caption" tone="secondary" align="center">
        {t("states.continueSearchHint")}
      </Text>
      <Button
        variant="tonal"
        size="small"
        label={t("states.continueSearch")}
        onPress={result.continueSearch}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.gutter },
});
