import { useTranslation } from "react-i18next";
import FormSheet from "../../components/FormSheet.js";
import { setDeliveryDestination } from "../../data/deliveries/deliveries.js";
import { getCoordinates } from "../../domain/coordinates.js";
import { destinationSchema } from "../../domain/deliveries/delivery.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import DestinationFields from "./DestinationFields.js";

export default function DestinationSheet({ delivery, onClose }) {
  const { t } = useTranslation();
  const { id: deliveryId, address, note } = delivery;
  const form = useSchemaForm(destinationSchema, {
    address,
    note,
    coordinates: getCoordinates(delivery),
  });
  const mutation = useMutation(setDeliveryDestination, {
    successMessage: t("deliveries.saved"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("deliveries.editAddress")}
      form={form}
      mutation={mutation}
      submitLabel={t("deliveries.saveAddress")}
      onSubmit={(destination) => mutation.run({ deliveryId, ...destination })}
      onClose={onClose}
    >
      <DestinationFields form={form} />
    </FormSheet>
  );
}
