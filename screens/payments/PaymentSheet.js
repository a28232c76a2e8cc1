import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import ErrorText from "../../components/ErrorText.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import Row from "../../components/Row.js";
import PendingSaveSheet from "../../components/saves/PendingSaveSheet.js";
import Sheet from "../../components/Sheet.js";
import Text, { MAX_COMPACT_FONT_SCALE } from "../../components/Text.js";
import { sumBy } from "../../domain/collections.js";
import { formatRupiah } from "../../domain/money.js";
import DepositSwitch from "../prepaid/order/DepositSwitch.js";
import SurplusSwitch from "../prepaid/order/SurplusSwitch.js";
import BalanceBanner from "./BalanceBanner.js";
import ChangeBanner from "./ChangeBanner.js";
import TenderFields from "./TenderFields.js";
import TypedAmountSheet from "./TypedAmountSheet.js";
import { usePaymentForm } from "./usePaymentForm.js";
import { useRequiredCashSession } from "./useRequiredCashSession.js";

/**
 * Takes a full or partial payment, and calls `onSubmit({ sessionId, tenders, surplusToDeposit })` once
 * the user has an open session in `branchId`. With `customerId` it offers that customer's deposit,
 * which needs no session. `secondaryAction`, `{ label, onPress }`, continues without a payment.
 * `renderPreview(amountIdr)` shows the effect of the amount, which excludes change.
 */
export default function PaymentSheet({
  title,
  subtitle,
  balanceIdr: currentBalanceIdr,
  branchId,
  customerId = null,
  mutation,
  submitLabel,
  onSubmit,
  secondaryAction,
  renderPreview,
  onClose,
}) {
  const { t } = useTranslation();
  const cashSession = useRequiredCashSession(branchId);
  const [initialBalanceIdr] = useState(currentBalanceIdr);
  const [isConfirmingAmount, setIsConfirmingAmount] = useState(false);
  const [lastPress, setLastPress] = useState(null);
  const pendingPress = mutation.isPending ? lastPress : null;
  // A listener can deliver the reduced balance before the save resolves, which would show as change.
  const balanceIdr = pendingPress?.balanceIdr ?? currentBalanceIdr;
  const form = usePaymentForm({ balanceIdr, customerId, isSaving: mutation.isPending });
  const { deposit, tenderForm, tenders, surplusToDeposit, payment } = form;

  function submitTenders() {
    if (!form.isDepositOnly && !tenderForm.validateTenders()) return;
    setLastPress({ buttonName: "submit", balanceIdr });
    const submitPayment = (sessionId) => onSubmit({ sessionId, tenders, surplusToDeposit });
    if (form.isDepositOnly) submitPayment(null);
    else cashSession.runInSession(submitPayment);
  }

  function runSecondaryAction() {
    setLastPress({ buttonName: "secondary", balanceIdr });
    secondaryAction.onPress();
  }

  // A typed amount is never dropped: the user confirms it, or first corrects an invalid one.
  function requestSecondaryAction() {
    if (form.isCovered || !tenderForm.hasTypedAmount) runSecondaryAction();
    else if (tenderForm.typedIdr > 0) setIsConfirmingAmount(true);
    else tenderForm.validateTenders();
  }

  function getButtonState(buttonName, isUnavailable = false) {
    const isLoading = pendingPress?.buttonName === buttonName;
    const isOtherPending = mutation.isPending && !isLoading;
    return { isLoading, disabled: isUnavailable || mutation.isDisabled || isOtherPending };
  }

  return (
    <Sheet
      title={title ?? t("payments.title")}
      subtitle={subtitle}
      headerRight={
        <Text variant="title" tone="primary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatRupiah(balanceIdr)}
        </Text>
      }
      isBusy={mutation.isPending}
      onClose={onClose}
      footer={
        <>
          {payment && <ChangeBanner changeIdr={payment.changeIdr} />}
          {payment && <BalanceBanner balanceIdr={balanceIdr - payment.amountIdr} />}
          <ErrorText error={mutation.error} />
          <Row align="stretch">
            {secondaryAction && (
              <Button
                fill
                variant="outline"
                label={secondaryAction.label}
                onPress={requestSecondaryAction}
                {...getButtonState("secondary")}
              />
            )}
            <Button
              fill
              label={submitLabel}
              onPress={submitTenders}
              {...getButtonState("submit", cashSession.isLoading || deposit.isLoading)}
            />
          </Row>
        </>
      }
    >
      <OfflineBanner isForm />
      {balanceIdr !== initialBalanceIdr && !mutation.error && !mutation.pendingSave && (
        <Banner
          tone="warning"
          icon="sync-outline"
          message={t("payments.balanceChanged", { initialBalanceIdr, balanceIdr })}
        />
      )}
      <DepositSwitch deposit={deposit} />
      {!form.isCovered && <TenderFields tenderForm={tenderForm} branchId={branchId} />}
      {customerId && <SurplusSwitch tenderForm={tenderForm} />}
      {renderPreview?.(payment?.amountIdr ?? 0)}
      {isConfirmingAmount && (
        <TypedAmountSheet
          amountIdr={sumBy(tenderForm.tenders, ({ tenderedIdr }) => tenderedIdr)}
          onReceived={submitTenders}
          onNotReceived={runSecondaryAction}
          onClose={() => setIsConfirmingAmount(false)}
        />
      )}
      {cashSession.prompt}
      {mutation.pendingSave && <PendingSaveSheet save={mutation.pendingSave} onClose={onClose} />}
    </Sheet>
  );
}
