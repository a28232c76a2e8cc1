import { useState } from "react";
import { useTranslation } from "react-i18next";
import MenuButton from "../../components/MenuButton.js";
import ReasonSheet from "../../components/ReasonSheet.js";
import { voidPayslip } from "../../data/wages/commands.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function PayslipMenu({ payslip }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation(voidPayslip, {
    successMessage: t("wages.void.saved"),
    onSuccess: () => setIsConfirming(false),
  });
  const voidAction = {
    icon: "close-circle-outline",
    tone: "danger",
    label: t("wages.void.open"),
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <MenuButton
        label={t("wages.payslip.menu")}
        title={payslip.staffName}
        actions={[voidAction]}
      />
      {isConfirming && (
        <ReasonSheet
          title={t("wages.void.title", { name: payslip.staffName })}
          message={t("wages.void.message", { netIdr: payslip.netIdr })}
          confirmLabel={t("wages.void.open")}
          mutation={mutation}
          onConfirm={(reason) => mutation.run({ payslipId: payslip.id, reason })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
