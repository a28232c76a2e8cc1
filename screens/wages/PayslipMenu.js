import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import ReasonSheet from "../../components/ReasonSheet.js";
import { voidPayslip } from "../../data/wages/commands.js";
import { isLatestPayslip } from "../../domain/wages/wageAccount.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useWageAccount } from "../../hooks/wages/useWages.js";

export default function VoidPayslipSection({ payslip }) {
  const { t } = useTranslation();
  const account = useWageAccount(payslip.staffId).data;
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation(voidPayslip, {
    successMessage: t("wages.void.saved"),
    onSuccess: () => setIsConfirming(false),
  });

  if (account && !isConfirming && !isLatestPayslip(account, payslip.id)) {
    return (
      <Banner tone="neutral" icon="lock-closed-outline" message={t("errors.wages/not-latest")} />
    );
  }
  return (
    <>
      <Button
        variant="dangerTonal"
        icon="close-circle-outline"
        label={t("wages.void.open")}
        onPress={() => setIsConfirming(true)}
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
