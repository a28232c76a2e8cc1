import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../../components/ActionSheet.js";

/** `onOpenSheet` receives "name" or "revoke". */
export default function CertificateMenuSheet({ enrollment, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = [
    {
      label: t("certificate.view"),
      description: t("organizer.viewHint"),
      icon: "ribbon-outline",
      tone: "success",
      onPress: () => navigation.navigate("RosterCertificate", { enrollment }),
    },
    { label: t("organizer.nameTitle"), icon: "create-outline", onPress: () => onOpenSheet("name") },
    {
      label: t("organizer.revoke"),
      icon: "close-circle-outline",
      tone: "danger",
      onPress: () => onOpenSheet("revoke"),
    },
  ];

  return <ActionSheet title={enrollment.staffName} actions={actions} onClose={onClose} />;
}
