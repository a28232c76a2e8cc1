import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useReceiptSettings } from "../../hooks/receipts/useReceiptSettings.js";
import ReceiptTextForm from "./ReceiptTextForm.js";

export default function ReceiptTextScreen() {
  const { t } = useTranslation();
  const result = useReceiptSettings();
  return (
    <RecordScreen title={t("receipts.text.title")} result={result}>
      {(settings) => <ReceiptTextForm settings={settings} />}
    </RecordScreen>
  );
}
