import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import FormField from "../../components/FormField.js";
import PickerField from "../../components/PickerField.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import PaymentMethodPicker from "./PaymentMethodPicker.js";
import ReplacementOrderSheet from "./ReplacementOrderSheet.js";

/** Edits `form`'s field "replacement": how a voided payment of `order` is recorded again. */
export default function ReplacementFields({ form, order }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: "replacement.orderId" });
  const selectedOrder = useOrder(field.value).data;
  const [isPicking, setIsPicking] = useState(false);

  function selectOrder({ id }) {
    field.onChange(id);
    setIsPicking(false);
  }

  return (
    <>
      <FormField form={form} name="replacement.method" as={PaymentMethodPicker} />
      <FormField
        form={form}
        name="replacement.amountIdr"
        as={AmountInput}
        label={t("payments.amount")}
      />
      <PickerField
        label={t("corrections.void.order")}
        icon="receipt-outline"
        text={selectedOrder && `${selectedOrder.code} · ${selectedOrder.customerName}`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ReplacementOrderSheet
          order={order}
          onSelect={selectOrder}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
