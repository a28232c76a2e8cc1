import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import TextButton from "../../../components/TextButton.js";
import { setCheckoutShipment } from "../../../data/marketplace/checkouts.js";
import { BLANK_SHIPMENT, shipmentSchema } from "../../../domain/marketplace/fulfillment.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";

export default function ShipmentSheet({ checkout: { id: checkoutId, shipment }, onClose }) {
  const { t } = useTranslation();
  const storedValues = shipment ?? BLANK_SHIPMENT;
  const form = useSchemaForm(shipmentSchema, storedValues);
  const { expectedRecord, showStoredRecord } = useExpectedRecord(
    storedValues,
    form,
    (values) => values,
  );
  const mutation = useMutation(setCheckoutShipment, {
    onSuccess: onClose,
    onError: showStoredRecord,
  });

  return (
    <FormSheet
      title={t("fulfillment.shipmentTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("fulfillment.saveShipment")}
      onSubmit={(values) => mutation.run({ checkoutId, shipment: values, expectedRecord })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="courier"
        icon="cube-outline"
        label={t("fulfillment.courier")}
        placeholder={t("fulfillment.courierPlaceholder")}
      />
      <FormField
        form={form}
        name="trackingNumber"
        icon="barcode-outline"
        label={t("fulfillment.trackingNumber")}
        hint={t("fulfillment.shipmentHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {shipment && (
        <TextButton
          tone="danger"
          label={t("fulfillment.undoShipment")}
          disabled={mutation.isDisabled}
          onPress={() => mutation.run({ checkoutId, shipment: null, expectedRecord })}
        />
      )}
    </FormSheet>
  );
}
