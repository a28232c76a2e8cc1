import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import Button from "../../components/Button.js";
import ErrorText from "../../components/ErrorText.js";
import FormField from "../../components/FormField.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import PendingSaveSheet from "../../components/saves/PendingSaveSheet.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { captureDomainError } from "../../domain/captureDomainError.js";
import { formatRupiah } from "../../domain/money.js";
import { calculatePayment, suggestTenderedAmounts } from "../../domain/payments/payment.js";
import { tenderSchema } from "../../domain/payments/paymentSchemas.js";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import BalanceBanner from "./BalanceBanner.js";
import ChangeBanner from "./ChangeBanner.js";
import PaymentMethodPicker from "./PaymentMethodPicker.js";
import { useRequiredCashSession } from "./useRequiredCashSession.js";

/**
 * Takes a full or partial payment, and calls `onSubmit({ sessionId, method, tenderedIdr })` once
 * the user has an open session in `branchId`. `secondaryAction` is `{ label, onPress }`.
 * `renderPreview(amountIdr)` shows the effect of the amount, which excludes change.
 */
export default function PaymentSheet({
  title,
  balanceIdr: currentBalanceIdr,
  branchId,
  mutation,
  submitLabel,
  onSubmit,
  secondaryAction,
  renderPreview,
  onClose,
}) {
  const { t } = useTranslation();
  const cashSession = useRequiredCashSession(branchId);
  // The buttons appear where the button that opened the sheet was.
  const isDisabled = useDoubleTapGuard() || mutation.isDisabled;
  const [lastPress, setLastPress] = useState(null);
  const pendingPress = mutation.isPending ? lastPress : null;
  // A listener can deliver the reduced balance before the save resolves, which would show as change.
  const balanceIdr = pendingPress?.balanceIdr ?? currentBalanceIdr;

  const form = useSchemaForm(tenderSchema, { method: "cash", tenderedIdr: balanceIdr });
  const values = useWatch({ control: form.control });
  const tender = tenderSchema.safeParse(values).data;
  const { value: payment, error } = captureDomainError(
    () => tender && calculatePayment({ balanceIdr, ...tender }),
  );
  const isCash = values.method === "cash";
  const presets = [
    { amountIdr: balanceIdr, label: isCash ? t("payments.exactCash") : t("payments.fullAmount") },
    ...(isCash ? suggestTenderedAmounts(balanceIdr) : []).map((amountIdr) => ({ amountIdr })),
  ];

  function selectMethod(method) {
    form.setValue("method", method);
    if (method !== "cash" && payment?.changeIdr > 0) form.setValue("tenderedIdr", balanceIdr);
  }

  function submitTender(validTender) {
    if (error?.code === "payment/exceeds-balance") return;
    cashSession.runInSession((sessionId) => onSubmit({ sessionId, ...validTender }));
  }

  function getButtonProps(buttonName, onPress, isUnavailable = false) {
    const isLoading = pendingPress?.buttonName === buttonName;
    return {
      isLoading,
      disabled: isUnavailable || isDisabled || (mutation.isPending && !isLoading),
      onPress() {
        setLastPress({ buttonName, balanceIdr });
        onPress();
      },
    };
  }

  return (
    <Sheet
      title={title ?? t("payments.title")}
      headerRight={
        <Text variant="title" tone="primary">
          {formatRupiah(balanceIdr)}
        </Text>
      }
      isBusy={mutation.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorText error={mutation.error} />
          <Button
            label={submitLabel}
            {...getButtonProps("submit", form.handleSubmit(submitTender), cashSession.isLoading)}
          />
          {secondaryAction && (
            <Button
              variant="outline"
              label={secondaryAction.label}
              {...getButtonProps("secondary", secondaryAction.onPress)}
            />
          )}
        </>
      }
    >
      <OfflineBanner isForm />
      <PaymentMethodPicker value={values.method} onChange={selectMethod} />
      <FormField
        form={form}
        name="tenderedIdr"
        as={AmountInput}
        label={isCash ? t("payments.tendered") : t("payments.amount")}
        presets={presets}
      />
      <ErrorText error={error} />
      {payment && (
        <>
          <ChangeBanner changeIdr={payment.changeIdr} />
          <BalanceBanner balanceIdr={balanceIdr - payment.amountIdr} />
        </>
      )}
      {renderPreview?.(payment?.amountIdr ?? 0)}
      {cashSession.prompt}
      {mutation.pendingSave && <PendingSaveSheet save={mutation.pendingSave} onClose={onClose} />}
    </Sheet>
  );
}
