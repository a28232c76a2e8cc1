import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import Button from "../../components/Button.js";
import ErrorText from "../../components/ErrorText.js";
import FormField from "../../components/FormField.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import Sheet from "../../components/Sheet.js";
import TextButton from "../../components/TextButton.js";
import { DELIVERY_KINDS, destinationSchema } from "../../domain/deliveries/delivery.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import DestinationFields from "./DestinationFields.js";

const requestFormSchema = destinationSchema.extend({
  selection: z.enum([...DELIVERY_KINDS, "both"]),
});

function getSelection({ pickup, dropoff }) {
  if (pickup && dropoff) return "both";
  return pickup ? "pickup" : "dropoff";
}

/**
 * Edits the request `value`, `{ pickup, dropoff, address, coordinates, note }` or null, choosing
 * among `kinds`. Pass `mutation` when `onChange` saves; the caller then closes the sheet.
 */
export default function DeliveryRequestSheet({
  value,
  defaultAddress,
  defaultCoordinates = null,
  kinds = DELIVERY_KINDS,
  mutation,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(requestFormSchema, {
    address: defaultAddress ?? "",
    coordinates: defaultCoordinates,
    note: "",
    ...value,
    selection: value ? getSelection(value) : kinds.at(-1),
  });
  const { isDirty } = useFormState({ control: form.control });
  const options = (kinds.length > 1 ? [...kinds, "both"] : kinds).map((selection) => ({
    value: selection,
    label: t(`deliveries.kinds.${selection}`),
  }));

  function applyRequest(request) {
    onChange(request);
    if (!mutation) onClose();
  }

  function submitRequest({ selection, ...destination }) {
    applyRequest({
      ...destination,
      pickup: selection !== "dropoff",
      dropoff: selection !== "pickup",
    });
  }

  return (
    <Sheet
      title={t("deliveries.title")}
      headerRight={
        value && (
          <TextButton tone="danger" label={t("common.delete")} onPress={() => applyRequest(null)} />
        )
      }
      hasUnsavedChanges={isDirty}
      isBusy={mutation?.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorText error={mutation?.error} />
          <Button
            label={t("deliveries.saveRequest")}
            isLoading={mutation?.isPending}
            disabled={mutation?.isDisabled}
            onPress={form.handleSubmit(submitRequest)}
          />
        </>
      }
    >
      {mutation && <OfflineBanner isForm />}
      <FormField form={form} name="selection" as={SegmentedControl} options={options} />
      <DestinationFields form={form} />
    </Sheet>
  );
}
