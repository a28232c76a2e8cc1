import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import DetailRow from "../../../components/DetailRow.js";
import ErrorText from "../../../components/ErrorText.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import PendingSaveSheet from "../../../components/saves/PendingSaveSheet.js";
import { formatRupiah } from "../../../domain/money.js";
import PaymentSheet from "../../payments/PaymentSheet.js";
import FooterAmount from "../FooterAmount.js";
import { useWeightConfirmation } from "../LineEditor/useWeightConfirmation.js";
import { useOrderPricing } from "./useOrderPricing.js";

/** The running total and the payment step. Calls `onSave({ lines, expectedTotalIdr, sessionId, tenders })`. */
export default function CheckoutFooter({ form, options, branchId, customerId, mutation, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingSave } = mutation;
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const { lines, isComplete, pricing, error: pricingError } = useOrderPricing(form, options);
  const isFree = isComplete && pricing?.totalIdr === 0;
  const saveOrder = (payment) => onSave({ lines, expectedTotalIdr: pricing.totalIdr, ...payment });
  const saveUnpaidOrder = () => saveOrder({ sessionId: null, tenders: [] });
  const weightConfirmation = useWeightConfirmation(
    isFree ? saveUnpaidOrder : () => setIsPaymentOpen(true),
  );

  return (
    <>
      {isComplete && !isPaymentOpen && <ErrorText error={pricingError ?? mutation.error} />}
      {Boolean(pricing?.roundingIdr) && (
        <DetailRow label={t("orders.form.rounding")} value={formatRupiah(pricing.roundingIdr)} />
      )}
      <Row>
        <FooterAmount label={t("common.total")} amountIdr={pricing?.totalIdr ?? 0} />
        <SaveButton
          fill
          mutation={mutation}
          label={isFree ? t("orders.form.save") : t("orders.form.continue")}
          disabled={isComplete && !pricing}
          onPress={form.handleSubmit(weightConfirmation.confirmWeights)}
        />
      </Row>
      {weightConfirmation.sheet}
      {pendingSave && !isPaymentOpen && (
        <PendingSaveSheet save={pendingSave} onClose={navigation.goBack} />
      )}
      {isPaymentOpen && pricing && (
        <PaymentSheet
          balanceIdr={pricing.totalIdr}
          branchId={branchId}
          customerId={customerId}
          mutation={mutation}
          submitLabel={t("orders.form.payAndSave")}
          secondaryAction={{ label: t("orders.form.payLater"), onPress: saveUnpaidOrder }}
          onSubmit={saveOrder}
          onClose={pendingSave ? navigation.goBack : () => setIsPaymentOpen(false)}
        />
      )}
    </>
  );
}
