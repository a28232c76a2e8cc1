import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import SaveButton from "../../components/SaveButton.js";
import { addStarterGroups } from "../../data/services/services.js";
import { STARTER_FAVORITE_IDS } from "../../domain/services/starterServices.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";

export default function ServiceEmptyState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff } = useSession();
  const mutation = useMutation(addStarterGroups, {
    successMessage: t("services.starterAdded"),
    onError: useErrorToast(),
  });

  if (staff.role !== "owner") {
    return (
      <EmptyState
        icon="pricetags-outline"
        title={t("services.emptyTitle")}
        hint={t("services.emptyStaffHint")}
      />
    );
  }

  return (
    <EmptyState
      icon="pricetags-outline"
      title={t("services.emptyTitle")}
      hint={t("services.emptyHint")}
      action={{ label: t("services.add"), onPress: () => navigation.navigate("ServiceForm") }}
    >
      <SaveButton
        mutation={mutation}
        variant="tonal"
        label={t("services.addStarter")}
        onPress={() => mutation.run({ groupIds: STARTER_FAVORITE_IDS })}
      />
    </EmptyState>
  );
}
