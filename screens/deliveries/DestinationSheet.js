import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { setDeliveryDestination } from "../../data/deliveries/commands.js";
import { getCoordinates } from "../../domain/coordinates.js";
import { destinationSchema } from "../../domain/deliveries/deliverySchemas.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import DestinationFields from "./DestinationFields.js";
import SlotField from "./SlotField.js";

export default function DestinationSheet({ delivery, onClose }) {
  const { t } = useTranslation();
  const { id: deliveryId, address, note, slot, kind } = delivery;
  const { timeZone } = useSession().getBranch(delivery.branchId);
  const form = useSchemaForm(destinationSchema, {
    address,
    note,
    slot,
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
      <DestinationFields form={form}>
        <FormField
          form={form}
          name="slot"
          as={SlotField}
          label={t(`deliveries.slots.${kind}`)}
          timeZone={timeZone}
        />
      </DestinationFields>
    </FormSheet>
  );
}
