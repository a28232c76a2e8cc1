import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet.js";
import IconButton from "../../components/IconButton.js";
import { usePayslipSharing } from "../../hooks/wages/usePayslipSharing.js";

export default function SharePayslipButton({ payslip }) {
  const { t } = useTranslation();
  const { shareAsPdf, shareAsText } = usePayslipSharing(payslip);
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    { label: t("wages.payslip.sharePdf"), icon: "document-text-outline", onPress: shareAsPdf },
    { label: t("wages.payslip.shareText"), icon: "chatbubble-outline", onPress: shareAsText },
  ];

  return (
    <>
      <IconButton icon="share-outline" label={t("common.share")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={t("wages.payslip.title")}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
