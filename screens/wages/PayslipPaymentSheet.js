import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import PendingSaveSheet from "../../components/saves/PendingSaveSheet.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";

/** Confirms the amounts of `draft`. The server rejects the payment if its own differ. */
export default function PayslipPaymentSheet({ draft, mutation, onClose }) {
  const { t } = useTranslation();
  const { formatRange } = useWageFormatters();
  const { staffId, staffName: name, firstDate, lastDate, netIdr, carryOverIdr } = draft;
  const textValues = { name, range: formatRange(draft), netIdr, carryOverIdr };

  function confirmPayment() {
    const input = {
      staffId,
      range: { firstDate, lastDate },
      expectedNetIdr: netIdr,
      expectedCarryOverIdr: carryOverIdr,
      expenseNote: t("wages.payment.expenseNote", textValues),
    };
    mutation.run(input, draft);
  }

  return (
    <ConfirmSheet
      title={t("wages.payment.title", textValues)}
      message={
        netIdr > 0
          ? t("wages.payment.message", textValues)
          : t("wages.payment.zeroMessage", textValues)
      }
      confirmLabel={t("wages.payment.confirm", textValues)}
      mutation={mutation}
      onConfirm={confirmPayment}
      onClose={onClose}
    >
      {mutation.pendingSave && <PendingSaveSheet save={mutation.pendingSave} onClose={onClose} />}
    </ConfirmSheet>
  );
}
