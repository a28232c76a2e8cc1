import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import IconButton from "../../components/IconButton.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import ShortcutGrid from "../../components/ShortcutGrid.js";
import { useCanOpenRoute } from "../../hooks/useCanOpenRoute.js";
import { useSession } from "../../hooks/useSession.js";
import { MENU_SECTIONS } from "./menuSections.js";
import { useBadgedRouteNames } from "./useBadgedRouteNames.js";

export default function MenuScreen({ navigation }) {
  const { t } = useTranslation();
  const { staff, business } = useSession();
  const canOpenRoute = useCanOpenRoute();
  const badgedRouteNames = useBadgedRouteNames();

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

  return (
    <ScreenContainer
      title={t("tabs.Menu")}
      headerActions={
        <IconButton
          icon="settings-outline"
          label={t("menu.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      {sections.map(({ name, shortcuts }) => (
        <ShortcutGrid key={name} title={t(`menu.sections.${name}`)} shortcuts={shortcuts} />
      ))}
      <ListCard>
        <ListRow
          leading={<Avatar name={staff.name} />}
          title={staff.name}
          subtitle={`${t(`roles.${staff.role}`)} · ${business.name}`}
          onPress={() => navigation.navigate("Account")}
        />
      </ListCard>
    </ScreenContainer>
  );
}
