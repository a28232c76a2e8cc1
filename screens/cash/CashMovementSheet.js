import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import ChipGroup from "../../components/ChipGroup.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import Text from "../../components/Text.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { cashMovementSchema } from "../../domain/cash/cashSessionSchemas.js";
import { useRecordCashMovement } from "../../hooks/cash/useCashSessions.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import InterruptedSaveSheet from "../payments/InterruptedSaveSheet.js";

const SIGNS = { in: 1, out: -1 };
const SUGGESTED_REASONS = { in: ["capital", "change"], out: ["owner", "bank"] };

/** `direction` is "in" or "out". */
export default function CashMovementSheet({ cashSession, direction, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(cashMovementSchema, { amountIdr: "", reason: "" });
  const recordMovement = useRecordCashMovement(direction, {
    successMessage: t(`cashMovements.${direction}.saved`),
    onSuccess: onClose,
  });
  const reasonOptions = SUGGESTED_REASONS[direction]
    .map((name) => t(`cashMovements.reasons.${name}`))
    .map((label) => ({ value: label, label }));

  function saveMovement({ amountIdr, reason }) {
    const movementId = recordMovement.documentId;
    const sessionId = cashSession.id;
    recordMovement.run({ movementId, sessionId, amountIdr: SIGNS[direction] * amountIdr, reason });
  }

  if (recordMovement.interruption) {
    return <InterruptedSaveSheet mutation={recordMovement} onClose={onClose} />;
  }

  return (
    <FormSheet
      title={t(`cashMovements.${direction}.title`)}
      form={form}
      mutation={recordMovement}
      submitLabel={t(`cashMovements.${direction}.save`)}
      onSubmit={saveMovement}
      onClose={onClose}
    >
      <Text tone="secondary">{t(`cashMovements.${direction}.hint`)}</Text>
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("cashMovements.amount")}
        hint={t("cashSession.cashBalanceHint", { amountIdr: calculateExpectedCash(cashSession) })}
      />
      <FormField form={form} name="reason" label={t("common.reason")} />
      <FormField form={form} name="reason" as={ChipGroup} options={reasonOptions} error={null} />
    </FormSheet>
  );
}
