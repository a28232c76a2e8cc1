import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useIsOnline } from "../../../hooks/useIsOnline.js";
import AdvanceButton from "../AdvanceButton.js";
import FooterAmount from "../FooterAmount.js";

/** `moneyAction` and `advanceFlow` are null when the user cannot take that action. */
export default function OrderFooter({ order, moneyAction, advanceFlow, onMoneyAction }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUnpaidHandover = !moneyAction && order.status === "ready" && order.balanceIdr > 0;

  return (
    <Row>
      {isUnpaidHandover && (
        <FooterAmount label={t("payments.balance")} amountIdr={order.balanceIdr} tone="warning" />
      )}
      {moneyAction && (
        <Button
          fill
          variant={advanceFlow ? "outline" : "primary"}
          label={moneyAction === "refund" ? t("payments.refund.action") : t("payments.take")}
          disabled={!isOnline}
          onPress={() => onMoneyAction(moneyAction)}
        />
      )}
      {advanceFlow && (
        <AdvanceButton
          fill
          order={order}
          isLoading={advanceFlow.pendingOrderIds.includes(order.id)}
          onAdvance={advanceFlow.requestAdvance}
        />
      )}
    </Row>
  );
}
