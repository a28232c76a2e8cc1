import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { isSettled } from "../../domain/orders/handover.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import GiveToDriverButton from "../deliveries/GiveToDriverButton.js";
import BalanceBanner from "../payments/BalanceBanner.js";
import RefundDueBanner from "../payments/RefundDueBanner.js";
import MoneyActionButton from "./MoneyActionButton.js";
import OrderSubjectCard from "./OrderSubjectCard.js";

function getConfirmLabel(t, { balanceIdr, refundDueIdr, hasOpenDelivery }) {
  if (balanceIdr > 0) return t("payments.handover.payLater");
  if (refundDueIdr > 0) return t("orderHandover.refundLater");
  return hasOpenDelivery ? t("orderHandover.atOutlet") : t("orders.advanceTo.delivered");
}

/** Shows `order`'s handover `warnings`. `moneyAction` is null when the user cannot settle them. */
export default function HandoverSheet({
  order,
  warnings,
  moneyAction,
  onMoneyAction,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Sheet
      title={t("orderHandover.title", { code: order.code })}
      onClose={onClose}
      footer={
        <>
          {moneyAction && <MoneyActionButton moneyAction={moneyAction} onPress={onMoneyAction} />}
          <Button
            variant={isSettled(warnings) ? "primary" : "tonal"}
            label={getConfirmLabel(t, warnings)}
            disabled={!isOnline}
            onPress={onConfirm}
          />
          {warnings.hasOpenDelivery ? (
            <GiveToDriverButton order={order} onDone={onClose} />
          ) : (
            !moneyAction && (
              <Button variant="outline" label={t("common.cancel")} onPress={onClose} />
            )
          )}
        </>
      }
    >
      <OfflineBanner />
      <OrderSubjectCard order={order} />
      <BalanceBanner balanceIdr={warnings.balanceIdr} />
      <RefundDueBanner refundDueIdr={warnings.refundDueIdr} />
      {warnings.hasOpenDelivery && (
        <Banner
          tone="aqua"
          icon="bicycle-outline"
          title={t("orderHandover.deliveryTitle")}
          message={t("orderHandover.deliveryMessage")}
        />
      )}
      {!moneyAction && !isSettled(warnings) && (
        <Text tone="secondary">{t("orderHandover.askCashier")}</Text>
      )}
      {children}
    </Sheet>
  );
}
