import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import { useSession } from "../../hooks/useSession.js";

export default function TransferEmptyState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff, branches } = useSession();

  if (branches.length > 1) {
    return (
      <EmptyState
        illustration="truck"
        title={t("transfers.emptyTitle")}
        hint={t("transfers.emptyHint")}
      />
    );
  }

  const addAction = { label: t("branches.add"), onPress: () => navigation.navigate("BranchForm") };
  return (
    <EmptyState
      illustration="store"
      title={t("transfers.noDestinationTitle")}
      hint={t("transfers.noDestinationHint")}
      action={staff.role === "owner" ? addAction : null}
    />
  );
}
