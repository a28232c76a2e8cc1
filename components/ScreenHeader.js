import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../theme/index.js";
import IconButton from "./IconButton.js";
import Row from "./Row.js";
import Text, { MAX_COMPACT_FONT_SCALE } from "./Text.js";

/**
 * A large title on a tab screen; a back button and a centred title on a stack screen. A title that
 * does not fit wraps.
 */
export default function ScreenHeader({ title, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabScreen = navigation.getState().type === "tab";

  return (
    <Row style={styles.header}>
      {!isTabScreen && (
        <IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />
      )}
      <Text
        role="heading"
        variant={isTabScreen ? "headline" : "title"}
        align={isTabScreen ? "left" : "center"}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Row justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
  title: { flex: 1 },
  actions: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
