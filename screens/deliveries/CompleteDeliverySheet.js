import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import RadioList from "../../components/RadioList.js";
import Text from "../../components/Text.js";
import { completeDelivery } from "../../data/deliveries/commands.js";
import { collectionFormSchema } from "../../domain/deliveries/deliverySchemas.js";
import { useDeliveryMutation } from "../../hooks/deliveries/useDeliveryMutation.js";
import { useFrozenValue } from "../../hooks/useFrozenValue.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import BalanceBanner from "../payments/BalanceBanner.js";

function getBillState({ isUnweighed, balanceIdr }) {
  if (isUnweighed) return "unweighed";
  return balanceIdr > 0 ? "unpaid" : "paid";
}

export default function CompleteDeliverySheet({ delivery: liveDelivery, onClose }) {
  const { t } = useTranslation();
  const mutation = useDeliveryMutation(completeDelivery, liveDelivery, {
    getAmount: ({ collectedIdr }) => collectedIdr,
    successMessage: t("drivers.statusToasts.done"),
    onSuccess: onClose,
  });
  const delivery = useFrozenValue(liveDelivery, mutation.isPending);
  const { id: deliveryId, kind, customerName, orderCode, balanceIdr } = delivery;
  const form = useSchemaForm(collectionFormSchema, {
    isPaid: balanceIdr > 0 ? null : false,
    collectedIdr: balanceIdr,
  });
  const isPaid = useWatch({ control: form.control, name: "isPaid" });
  const paymentOptions = [
    { value: true, label: t("driverCash.paid"), icon: "cash-outline", tone: "success" },
    {
      value: false,
      label: t("driverCash.unpaid"),
      description: t("driverCash.unpaidHint"),
      icon: "time-outline",
      tone: "warning",
    },
  ];

  return (
    <FormSheet
      title={`${t(`deliveries.done.${kind}`)}?`}
      form={form}
      mutation={mutation}
      submitLabel={t(`drivers.confirmDone.${kind}`)}
      hasUnsavedChanges={false}
      onSubmit={({ collectedIdr }) => mutation.run({ deliveryId, collectedIdr })}
      onClose={onClose}
    >
      <Text tone="secondary">
        {t(`drivers.doneMessages.${getBillState(delivery)}`, { customerName, orderCode })}
      </Text>
      <BalanceBanner balanceIdr={balanceIdr} />
      {(balanceIdr > 0 || isPaid !== false) && (
        <FormField form={form} name="isPaid" as={RadioList} options={paymentOptions} />
      )}
      {isPaid && (
        <FormField
          form={form}
          name="collectedIdr"
          as={AmountInput}
          label={t("driverCash.collected")}
          hint={t("driverCash.collectedHint")}
        />
      )}
    </FormSheet>
  );
}
