import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import DetailRow from "../../components/DetailRow.js";
import Divider from "../../components/Divider.js";
import PendingSaveSheet from "../../components/saves/PendingSaveSheet.js";
import { formatRupiah } from "../../domain/money.js";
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
      message={netIdr > 0 ? t("wages.payment.message") : t("wages.payment.zeroMessage", textValues)}
      confirmLabel={t("wages.payment.confirm", textValues)}
      mutation={mutation}
      onConfirm={confirmPayment}
      onClose={onClose}
    >
      <Card>
        <DetailRow label={t("wages.payment.period")} value={textValues.range} />
        <Divider isDashed />
        <DetailRow isTotal label={t("wages.payslip.net")} value={formatRupiah(netIdr)} />
      </Card>
      {mutation.pendingSave && <PendingSaveSheet save={mutation.pendingSave} onClose={onClose} />}
    </ConfirmSheet>
  );
}
