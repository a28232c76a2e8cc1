import { useTranslation } from "react-i18next";
import ReasonSheet from "../../components/ReasonSheet.js";
import { failDelivery } from "../../data/deliveries/commands.js";
import { useMutation } from "../../hooks/useMutation.js";

const SUGGESTED_REASONS = ["absent", "address", "rescheduled"];

export default function FailDeliverySheet({ delivery: { id: deliveryId, customerName }, onClose }) {
  const { t } = useTranslation();
  const mutation = useMutation(failDelivery, {
    successMessage: t("drivers.statusToasts.failed"),
    onSuccess: onClose,
  });

  return (
    <ReasonSheet
      title={t("drivers.failTitle")}
      message={t("drivers.failMessage", { customerName })}
      confirmLabel={t("drivers.confirmFailure")}
      suggestions={SUGGESTED_REASONS.map((name) => t(`drivers.failReasons.${name}`))}
      mutation={mutation}
      onConfirm={(reason) => mutation.run({ deliveryId, reason })}
      onClose={onClose}
    />
  );
}
