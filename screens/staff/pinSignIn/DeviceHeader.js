import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../../components/Column.js";
import Logo from "../../../components/Logo.js";
import MenuButton from "../../../components/MenuButton.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { setLanguage } from "../../../hooks/usePreferenceStore.js";
import { LANGUAGES } from "../../../locales/index.js";
import { spacing } from "../../../theme/index.js";

/** `roster` is undefined while it loads. */
export default function DeviceHeader({ roster, onRefresh }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const otherLanguage = LANGUAGES.find((language) => language !== i18n.language);
  const actions = [
    {
      icon: "mail-outline",
      label: t("pins.useEmail"),
      description: t("pins.useEmailHint"),
      onPress: () => navigation.navigate("EmailSignIn"),
    },
    { icon: "refresh", label: t("pins.refresh"), onPress: onRefresh },
    {
      icon: "globe-outline",
      label: t(`settings.languages.${otherLanguage}`),
      onPress: () => setLanguage(otherLanguage),
    },
  ];

  return (
    <Row gap={spacing.md} style={styles.header}>
      <Logo size={44} />
      <Column fill>
        <Text variant="section" numberOfLines={1}>
          {roster?.businessName ?? t("auth.appName")}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {roster
            ? t("sharedDevices.branchDevice", { branch: roster.branchName })
            : t("sharedDevices.title")}
        </Text>
      </Column>
      <MenuButton label={t("pins.menu")} actions={actions} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
