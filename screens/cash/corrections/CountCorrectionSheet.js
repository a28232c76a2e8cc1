import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import ReasonField from "../../../components/ReasonField.js";
import Text from "../../../components/Text.js";
import { correctCashCount } from "../../../data/cash/commands.js";
import { getCorrectedCount } from "../../../domain/cash/cashCorrection.js";
import { countCorrectionSchema } from "../../../domain/cash/cashSessionSchemas.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";

export default function CountCorrectionSheet({ cashSession, correction, field, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(countCorrectionSchema, {
    sessionId: cashSession.id,
    field,
    expectedIdr: getCorrectedCount(cashSession, correction, field),
    amountIdr: "",
    reason: "",
  });
  const expectedIdr = useWatch({ control: form.control, name: "expectedIdr" });
  const mutation = useMutation(correctCashCount, {
    successMessage: t("countCorrections.saved"),
    onSuccess: onClose,
    onError({ code, details }) {
      if (code === "cash-session/count-changed") form.setValue("expectedIdr", details.amountIdr);
    },
  });

  return (
    <FormSheet
      title={t(`countCorrections.titles.${field}`)}
      form={form}
      mutation={mutation}
      submitLabel={t("countCorrections.save")}
      onClose={onClose}
    >
      <Text tone="secondary">{t(`countCorrections.hints.${field}`)}</Text>
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        autoFocus
        label={t("countCorrections.amount")}
        hint={t("countCorrections.recorded", { amountIdr: expectedIdr })}
      />
      <FormField form={form} name="reason" as={ReasonField} />
    </FormSheet>
  );
}
