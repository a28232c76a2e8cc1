import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useHasRole } from "../../hooks/useSession.js";
import ImportButton from "../imports/ImportButton.js";

export default function ServiceEmptyState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useHasRole(OWNER_ROLES);
  const props = { illustration: "priceTag", title: t("services.emptyTitle") };

  if (!isOwner) return <EmptyState {...props} hint={t("services.emptyStaffHint")} />;
  return (
    <EmptyState
      {...props}
      hint={t("services.emptyHint")}
      action={{
        icon: "list-outline",
        label: t("services.starter.open"),
        onPress: () => navigation.navigate("StarterServices"),
      }}
    >
      <Button
        variant="tonal"
        icon="add"
        label={t("services.add")}
        onPress={() => navigation.navigate("ServiceForm")}
      />
      <ImportButton kind="services" />
    </EmptyState>
  );
}
