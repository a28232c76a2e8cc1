import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import ShortcutGrid from "../../components/ShortcutGrid.js";
import { useCanOpenRoute } from "../../hooks/useCanOpenRoute.js";
import { MENU_SECTIONS } from "./menuSections.js";

function MenuShortcuts({ badgedRouteNames }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();

  const sections = MENU_SECTIONS.map(({ name, tone, entries }) => ({
    name,
    shortcuts: entries
      .filter(({ routeName }) => canOpenRoute(routeName))
      .map(({ routeName, icon }) => ({
        label: t(`menu.entries.${routeName}`),
        icon,
        tone,
        badgeLabel: badgedRouteNames.includes(routeName) ? t("notifications.badge") : undefined,
        onPress: () => navigation.navigate(routeName),
      })),
  })).filter(({ shortcuts }) => shortcuts.length > 0);

  return sections.map(({ name, shortcuts }) => (
    <ShortcutGrid key={name} title={t(`menu.sections.${name}`)} shortcuts={shortcuts} />
  ));
}

export default memo(MenuShortcuts);
