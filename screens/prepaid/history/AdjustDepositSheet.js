import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import ReasonField from "../../../components/ReasonField.js";
import { adjustDeposit } from "../../../data/prepaid/commands.js";
import { formatRupiah } from "../../../domain/money.js";
import { getBalances, getPaidDeposit } from "../../../domain/prepaid/balances.js";
import { depositAdjustmentFormSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { usePrepaidMutation } from "../../../hooks/prepaid/usePrepaidMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";

export default function AdjustDepositSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const branchId = useSession().activeBranch.id;
  const balances = getBalances(customer);
  const { depositIdr, bonusIdr } = balances;
  const [expectedDepositIdr, setExpectedDepositIdr] = useState(depositIdr);
  const defaultValues = { paidIdr: getPaidDeposit(balances), bonusIdr, reason: "" };
  const form = useSchemaForm(depositAdjustmentFormSchema, defaultValues);
  const mutation = usePrepaidMutation(adjustDeposit, customer, {
    getAmount: (input) => input.paidIdr + input.bonusIdr,
    successMessage: t("prepaid.adjustDeposit.done"),
    onSuccess: onClose,
    onError({ code, details }) {
      if (code === "prepaid/deposit-changed") setExpectedDepositIdr(details.depositIdr);
    },
  });

  return (
    <FormSheet
      title={t("prepaid.adjustDeposit.action")}
      form={form}
      mutation={mutation}
      submitLabel={t("prepaid.adjustDeposit.confirm")}
      onSubmit={(values) =>
        mutation.run({ ...values, customerId: customer.id, branchId, expectedDepositIdr })
      }
      onClose={onClose}
    >
      <Banner icon="wallet-outline" title={t("prepaid.current")} value={formatRupiah(depositIdr)} />
      <FormField
        form={form}
        name="paidIdr"
        as={AmountInput}
        label={t("prepaid.adjustDeposit.paid")}
      />
      <FormField
        form={form}
        name="bonusIdr"
        as={AmountInput}
        label={t("prepaid.bonus")}
        hint={t("prepaid.bonusHint")}
      />
      <FormField form={form} name="reason" as={ReasonField} />
    </FormSheet>
  );
}
