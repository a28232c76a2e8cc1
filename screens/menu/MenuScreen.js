import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import IconButton from "../../components/IconButton.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useSession } from "../../hooks/useSession.js";
import { useStableValue } from "../../hooks/useStableValue.js";
import MenuShortcuts from "./MenuShortcuts.js";
import { useBadgedRouteNames } from "./useBadgedRouteNames.js";

export default function MenuScreen({ navigation }) {
  const { t } = useTranslation();
  const { staff, business } = useSession();
  const badgedRouteNames = useStableValue(useBadgedRouteNames());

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
      <MenuShortcuts badgedRouteNames={badgedRouteNames} />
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
