import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import { dropConfirmationSchema } from "../../../domain/cash/cashDrop.js";
import { reasonSchema, rupiahSchema } from "../../../domain/fieldSchemas.js";
import { useFrozenValue } from "../../../hooks/useFrozenValue.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import VarianceBanner from "../VarianceBanner.js";
import { useDropConfirmation } from "./useDropConfirmation.js";

const dropCorrectionSchema = dropConfirmationSchema.extend({ reason: reasonSchema });

/** Confirms a pending drop at another amount, or corrects the amount of a confirmed one. */
export default function ReceivedAmountSheet({ cashDrop, onClose }) {
  const { t } = useTranslation();
  const mutation = useDropConfirmation(cashDrop, { onSuccess: onClose });
  const isCorrection = useFrozenValue(cashDrop.status === "confirmed", mutation.isPending);
  const schema = isCorrection ? dropCorrectionSchema : dropConfirmationSchema;
  const form = useSchemaForm(schema, { receivedIdr: "", reason: "" });
  const received = rupiahSchema.safeParse(useWatch({ control: form.control, name: "receivedIdr" }));

  return (
    <FormSheet
      title={t("cashDrops.amountTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("cashDrops.saveAmount")}
      onClose={onClose}
    >
      {isCorrection && (
        <Banner message={t("errors.cash-drop/changed", { receivedIdr: cashDrop.receivedIdr })} />
      )}
      <FormField
        form={form}
        name="receivedIdr"
        as={AmountInput}
        autoFocus
        label={t("cashDrops.received")}
        hint={t("cashDrops.amountHint", {
          name: cashDrop.staffName,
          amountIdr: cashDrop.amountIdr,
        })}
      />
      {received.success && <VarianceBanner varianceIdr={received.data - cashDrop.amountIdr} />}
      <FormField
        form={form}
        name="reason"
        label={isCorrection ? t("common.reason") : t("cashDrops.note")}
      />
    </FormSheet>
  );
}
