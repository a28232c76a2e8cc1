import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { getNextStatus } from "../../domain/orders/orderStatus.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";

export default function AdvanceButton({ order, onAdvance, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Button
      label={t(`orders.advanceTo.${getNextStatus(order)}`)}
      disabled={!isOnline}
      onPress={() => onAdvance(order)}
      {...buttonProps}
    />
  );
}
