import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import BalanceBanner from "../payments/BalanceBanner.js";

export default function CompleteDeliverySheet({ delivery, mutation, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { kind, customerName, orderCode, balanceIdr } = delivery;

  return (
    <ConfirmSheet
      title={`${t(`deliveries.done.${kind}`)}?`}
      message={t(`drivers.doneMessages.${balanceIdr > 0 ? "unpaid" : "paid"}`, {
        customerName,
        orderCode,
      })}
      confirmLabel={t(`drivers.confirmDone.${kind}`)}
      mutation={mutation}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <BalanceBanner balanceIdr={balanceIdr} />
    </ConfirmSheet>
  );
}
