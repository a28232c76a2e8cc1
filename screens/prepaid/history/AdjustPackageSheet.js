import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import ReasonField from "../../../components/ReasonField.js";
import { adjustPackage } from "../../../data/prepaid/commands.js";
import { packageAdjustmentFormSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { formatDecimal, formatQuantity, UNIT_SYMBOLS } from "../../../domain/quantity.js";
import { usePrepaidMutation } from "../../../hooks/prepaid/usePrepaidMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";

export default function AdjustPackageSheet({ customer, customerPackage, onClose }) {
  const { t } = useTranslation();
  const { id: customerPackageId, name, unit, remainingQty } = customerPackage;
  const [expectedRemainingQty, setExpectedRemainingQty] = useState(remainingQty);
  const defaultValues = { remainingQty: formatDecimal(remainingQty), reason: "" };
  const form = useSchemaForm(packageAdjustmentFormSchema, defaultValues);
  const mutation = usePrepaidMutation(adjustPackage, customer, {
    successMessage: t("prepaid.adjustPackage.done"),
    onSuccess: onClose,
    onError({ code, details }) {
      if (code === "prepaid/package-used") setExpectedRemainingQty(details.remainingQty);
    },
  });

  return (
    <FormSheet
      title={t("prepaid.adjustPackage.action")}
      form={form}
      mutation={mutation}
      submitLabel={t("prepaid.adjustPackage.confirm")}
      onSubmit={(values) => mutation.run({ ...values, customerPackageId, expectedRemainingQty })}
      onClose={onClose}
    >
      <Banner
        icon="ticket-outline"
        title={t("prepaid.current")}
        message={name}
        value={formatQuantity(remainingQty, unit)}
      />
      <FormField
        form={form}
        name="remainingQty"
        label={t("prepaid.adjustPackage.remaining")}
        keyboardType="decimal-pad"
        suffix={UNIT_SYMBOLS[unit]}
      />
      <FormField form={form} name="reason" as={ReasonField} />
    </FormSheet>
  );
}
