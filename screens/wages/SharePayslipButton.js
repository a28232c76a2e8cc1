import { useTranslation } from "react-i18next";
import MenuButton from "../../components/MenuButton.js";
import { usePayslipSharing } from "../../hooks/wages/usePayslipSharing.js";

export default function SharePayslipButton({ payslip }) {
  const { t } = useTranslation();
  const { shareAsPdf, shareAsText } = usePayslipSharing(payslip);
  const actions = [
    { label: t("wages.payslip.sharePdf"), icon: "document-text-outline", onPress: shareAsPdf },
    { label: t("wages.payslip.shareText"), icon: "chatbubble-outline", onPress: shareAsText },
  ];

  return (
    <MenuButton
      icon="share-outline"
      label={t("common.share")}
      title={t("wages.payslip.title")}
      actions={actions}
    />
  );
}
