import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import Text from "../../../components/Text.js";
import { correctDriverCash } from "../../../data/deliveries/commands.js";
import { correctDriverCashSchema } from "../../../domain/deliveries/deliverySchemas.js";
import { useDeliveryMutation } from "../../../hooks/deliveries/useDeliveryMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";

const formSchema = correctDriverCashSchema.pick({ heldIdr: true, reason: true });

/** `delivery` is as it was when the sheet opened. */
export default function CorrectCashSheet({ delivery, onClose }) {
  const { t } = useTranslation();
  const { id: deliveryId, driverName: name, heldIdr } = delivery;
  const form = useSchemaForm(formSchema, { heldIdr, reason: "" });
  const mutation = useDeliveryMutation(correctDriverCash, delivery, {
    getAmount: (input) => input.heldIdr,
    successMessage: t("driverCash.corrected"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("driverCash.correctTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("driverCash.confirmCorrect")}
      onSubmit={(values) => mutation.run({ deliveryId, expectedHeldIdr: heldIdr, ...values })}
      onClose={onClose}
    >
      <Text tone="secondary">{t("driverCash.correctMessage", { name, heldIdr })}</Text>
      <FormField
        form={form}
        name="heldIdr"
        as={AmountInput}
        label={t("driverCash.correctAmount")}
      />
      <FormField form={form} name="reason" label={t("common.reason")} multiline />
    </FormSheet>
  );
}
