import { useTranslation } from "react-i18next";
import Row from "../../../components/Row.js";
import AdvanceButton from "../AdvanceButton.js";
import FooterAmount from "../FooterAmount.js";
import MoneyActionButton from "../MoneyActionButton.js";

/** `moneyAction` and `advanceFlow` are null when the user cannot take that action. */
export default function OrderFooter({ order, moneyAction, advanceFlow, onMoneyAction }) {
  const { t } = useTranslation();
  const isUnpaidHandover = !moneyAction && order.status === "ready" && order.balanceIdr > 0;

  return (
    <Row>
      {isUnpaidHandover && (
        <FooterAmount label={t("payments.balance")} amountIdr={order.balanceIdr} tone="warning" />
      )}
      {moneyAction && (
        <MoneyActionButton
          fill
          variant={advanceFlow ? "outline" : "primary"}
          moneyAction={moneyAction}
          onPress={onMoneyAction}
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
