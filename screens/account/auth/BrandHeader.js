import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Chip from "../../../components/Chip.js";
import Column from "../../../components/Column.js";
import Logo from "../../../components/Logo.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { setLanguage } from "../../../hooks/usePreferenceStore.js";
import { LANGUAGES } from "../../../locales/index.js";
import { spacing } from "../../../theme/index.js";

/** The logo, a language switch and a headline, for screens outside a business. */
export default function BrandHeader({ title, message }) {
  const { t, i18n } = useTranslation();
  const otherLanguage = LANGUAGES.find((language) => language !== i18n.language);

  return (
    <Column gap={spacing.md} style={styles.header}>
      <Row gap={spacing.md}>
        <Logo />
        <Text variant="display" maxFontSizeMultiplier={1} style={styles.appName}>
          {t("auth.appName")}
        </Text>
        <Chip
          icon="globe-outline"
          label={t(`settings.languages.${otherLanguage}`)}
          onPress={() => setLanguage(otherLanguage)}
        />
      </Row>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  appName: { flex: 1 },
});
