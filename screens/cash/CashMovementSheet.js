import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import ChipGroup from "../../components/ChipGroup.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import Text from "../../components/Text.js";
import { recordCashMovement } from "../../data/cash/commands.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { cashMovementSchema } from "../../domain/cash/cashSessionSchemas.js";
import { useRecoverableMutation } from "../../hooks/saves/useRecoverableMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

const SIGNS = { in: 1, out: -1 };
const SUGGESTED_REASONS = { in: ["capital", "change"], out: ["owner", "bank"] };

/** `direction` is "in" or "out". */
export default function CashMovementSheet({ cashSession, direction, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(cashMovementSchema, { amountIdr: "", reason: "" });
  const recordMovement = useRecoverableMutation(recordCashMovement, {
    describeInput: ({ reason, amountIdr }) => ({ subject: reason, amountIdr }),
    successMessage: t(`cashMovements.${direction}.saved`),
    onSuccess: onClose,
  });
  const reasonOptions = SUGGESTED_REASONS[direction]
    .map((name) => t(`cashMovements.reasons.${name}`))
    .map((label) => ({ value: label, label }));

  function saveMovement({ amountIdr, reason }) {
    const sessionId = cashSession.id;
    recordMovement.run({ sessionId, amountIdr: SIGNS[direction] * amountIdr, reason });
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
