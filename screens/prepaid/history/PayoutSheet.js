import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import ReasonField from "../../../components/ReasonField.js";
import { payOutDeposit } from "../../../data/prepaid/commands.js";
import { formatRupiah } from "../../../domain/money.js";
import { getBalances, getPaidDeposit } from "../../../domain/prepaid/balances.js";
import { payoutFormSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { usePrepaidMutation } from "../../../hooks/prepaid/usePrepaidMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import { showToast } from "../../../hooks/useToastStore.js";
import PaymentMethodPicker from "../../payments/PaymentMethodPicker.js";
import { useRequiredCashSession } from "../../payments/useRequiredCashSession.js";

export default function PayoutSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const branchId = useSession().activeBranch.id;
  const cashSession = useRequiredCashSession(branchId);
  const balances = getBalances(customer);
  const { depositIdr, bonusIdr } = balances;
  const paidIdr = getPaidDeposit(balances);
  const form = useSchemaForm(payoutFormSchema, { amountIdr: paidIdr, method: "cash", reason: "" });
  const mutation = usePrepaidMutation(payOutDeposit, customer, {
    getAmount: ({ amountIdr }) => amountIdr,
    onSuccess({ amountIdr }) {
      showToast(t("prepaid.payout.done", { amountIdr: -amountIdr }));
      onClose();
    },
  });

  function submitPayout(values) {
    const input = { ...values, customerId: customer.id, branchId, expectedDepositIdr: depositIdr };
    cashSession.runInSession((sessionId) => mutation.run({ ...input, sessionId }));
  }

  return (
    <FormSheet
      title={t("prepaid.payout.action")}
      form={form}
      mutation={{ ...mutation, isDisabled: mutation.isDisabled || cashSession.isLoading }}
      submitLabel={t("prepaid.payout.confirm")}
      onSubmit={submitPayout}
      onClose={onClose}
    >
      <Banner
        icon="wallet-outline"
        title={t("prepaid.payout.available")}
        message={bonusIdr > 0 && t("prepaid.payout.withoutBonus", { bonusIdr })}
        value={formatRupiah(paidIdr)}
      />
      <FormField form={form} name="method" as={PaymentMethodPicker} />
      <FormField form={form} name="amountIdr" as={AmountInput} label={t("prepaid.payout.amount")} />
      <FormField form={form} name="reason" as={ReasonField} />
      {cashSession.prompt}
    </FormSheet>
  );
}
