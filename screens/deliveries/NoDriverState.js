import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useHasRole } from "../../hooks/useSession.js";

export default function NoDriverState({ onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useHasRole(OWNER_ROLES);

  function inviteDriver() {
    onNavigate?.();
    navigation.navigate("InviteStaff");
  }

  return (
    <EmptyState
      illustration="people"
      title={t("deliveries.noDriver")}
      hint={t("drivers.emptyHint")}
      action={isOwner && { label: t("drivers.invite"), onPress: inviteDriver }}
    />
  );
}
