import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";

export default function SessionReportButton({ sessionId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon="print-outline"
      label={t("cashSession.report")}
      onPress={() => navigation.navigate("SessionReport", { sessionId })}
      {...buttonProps}
    />
  );
}
