import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard.js";
import BalanceBanner from "../payments/BalanceBanner.js";

export default function CompleteDeliverySheet({ delivery, mutation, onConfirm, onClose }) {
  const { t } = useTranslation();
  // The confirm button can appear where the button that opened the sheet was.
  const isDisabled = useDoubleTapGuard() || mutation.isDisabled;
  const { kind, customerName, orderCode, balanceIdr } = delivery;

  return (
    <ConfirmSheet
      title={`${t(`deliveries.done.${kind}`)}?`}
      message={t(`drivers.doneMessages.${balanceIdr > 0 ? "unpaid" : "paid"}`, {
        customerName,
        orderCode,
      })}
      confirmLabel={t(`drivers.confirmDone.${kind}`)}
      mutation={{ ...mutation, isDisabled }}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <BalanceBanner balanceIdr={balanceIdr} />
    </ConfirmSheet>
  );
}
