import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";

/** Calls `onPress(moneyAction)`, where `moneyAction` is "payment" or "refund". */
export default function MoneyActionButton({ moneyAction, onPress, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Button
      label={moneyAction === "refund" ? t("payments.refund.action") : t("payments.take")}
      disabled={!isOnline}
      onPress={() => onPress(moneyAction)}
      {...buttonProps}
    />
  );
}
