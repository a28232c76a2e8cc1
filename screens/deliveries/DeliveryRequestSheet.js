import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import Button from "../../components/Button.js";
import ErrorText from "../../components/ErrorText.js";
import FormField from "../../components/FormField.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import RupiahField from "../../components/RupiahField.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
import { DELIVERY_KINDS } from "../../domain/deliveries/delivery.js";
import { deliveryRequestSchema } from "../../domain/deliveries/deliverySchemas.js";
import { optionalRupiahSchema } from "../../domain/fieldSchemas.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import DestinationFields from "./DestinationFields.js";
import SlotField from "./SlotField.js";

const requestFormSchema = deliveryRequestSchema.omit({ pickup: true, dropoff: true }).extend({
  feeIdr: optionalRupiahSchema,
  selection: z.enum([...DELIVERY_KINDS, "both"]),
});

function listKinds(selection) {
  return selection === "both" ? DELIVERY_KINDS : [selection];
}

function getSelection({ pickup, dropoff }) {
  if (pickup && dropoff) return "both";
  return pickup ? "pickup" : "dropoff";
}

/**
 * Edits `value`, a deliveryRequestSchema or null, choosing among `kinds`, and calls
 * `onChange(request, feeIdr)`. Without `feeIdr` it has no fee field. Pass `mutation` when `onChange`
 * saves; the caller then closes the sheet.
 */
export default function DeliveryRequestSheet({
  value,
  feeIdr,
  defaultDestination,
  timeZone,
  kinds = DELIVERY_KINDS,
  defaultSelection = kinds.at(-1),
  mutation,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(requestFormSchema, {
    ...defaultDestination,
    pickupSlot: null,
    dropoffSlot: null,
    feeIdr: feeIdr || "",
    ...value,
    selection: value ? getSelection(value) : defaultSelection,
  });
  const { isDirty } = useFormState({ control: form.control });
  const selectedKinds = listKinds(useWatch({ control: form.control, name: "selection" }));
  const hasFee = feeIdr !== undefined;
  const options = (kinds.length > 1 ? [...kinds, "both"] : kinds).map((selection) => ({
    value: selection,
    label: t(`deliveries.kinds.${selection}`),
  }));

  function applyRequest(request, newFeeIdr) {
    onChange(request, newFeeIdr);
    if (!mutation) onClose();
  }

  function submitRequest({ selection, feeIdr: newFeeIdr, ...destination }) {
    const kindFlags = { pickup: selection !== "dropoff", dropoff: selection !== "pickup" };
    applyRequest({ ...destination, ...kindFlags }, newFeeIdr);
  }

  return (
    <Sheet
      title={t("deliveries.title")}
      headerRight={
        value && (
          <TextButton
            tone="danger"
            label={t("common.delete")}
            onPress={() => applyRequest(null, 0)}
          />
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
      <FormField
        form={form}
        name="selection"
        as={SegmentedControl}
        options={options}
        hint={hasFee && selectedKinds.includes("pickup") && t("weighing.requestHint")}
      />
      <DestinationFields form={form}>
        {selectedKinds.map((kind) => (
          <FormField
            key={kind}
            form={form}
            name={`${kind}Slot`}
            as={SlotField}
            label={t(`deliveries.slots.${kind}`)}
            timeZone={timeZone}
          />
        ))}
        {hasFee && (
          <FormField form={form} name="feeIdr" as={RupiahField} label={t("deliveries.fee")} />
        )}
      </DestinationFields>
      {!hasFee && (
        <Text variant="caption" tone="secondary">
          {t("deliveries.feeHint")}
        </Text>
      )}
    </Sheet>
  );
}
