import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import ChipGroup from "../../components/ChipGroup.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import Text from "../../components/Text.js";
import { recordCashMovement } from "../../data/cash/commands.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { cashMovementSchema } from "../../domain/cash/cashSessionSchemas.js";
import { useRecoverableMutation } from "../../hooks/saves/useRecoverableMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

const SIGNS = { in: 1, out: -1 };
const SUGGESTED_REASONS = { in: ["capital", "change"], out: ["bank", "exchange"] };

/** `direction` is "in" or "out". */
export default function CashMovementSheet({ cashSession, direction, onClose }) {
  const { t } = useTranslation();
  const isOut = direction === "out";
  const form = useSchemaForm(cashMovementSchema, { amountIdr: "", isDrop: isOut, reason: "" });
  const isDrop = useWatch({ control: form.control, name: "isDrop" });
  const recordMovement = useRecoverableMutation(recordCashMovement, {
    describeInput: ({ reason, amountIdr }) => ({
      subject: reason || t("cashDrops.toOwner"),
      amountIdr,
    }),
    successMessage: t(`cashMovements.${direction}.saved`),
    onSuccess: onClose,
  });
  const purposeOptions = [
    { value: true, label: t("cashDrops.toOwner") },
    { value: false, label: t("cashMovements.otherPurpose") },
  ];
  const reasonOptions = SUGGESTED_REASONS[direction]
    .map((name) => t(`cashMovements.reasons.${name}`))
    .map((label) => ({ value: label, label }));

  function saveMovement(values) {
    const amountIdr = SIGNS[direction] * values.amountIdr;
    recordMovement.run({ ...values, sessionId: cashSession.id, amountIdr });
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
      {isOut && (
        <FormField form={form} name="isDrop" as={SegmentedControl} options={purposeOptions} />
      )}
      <Text tone="secondary">
        {isDrop ? t("cashDrops.hint") : t(`cashMovements.${direction}.hint`)}
      </Text>
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("cashMovements.amount")}
        hint={t("cashSession.cashBalanceHint", { amountIdr: calculateExpectedCash(cashSession) })}
      />
      <FormField
        form={form}
        name="reason"
        label={isDrop ? t("cashDrops.note") : t("common.reason")}
      />
      {!isDrop && (
        <FormField form={form} name="reason" as={ChipGroup} options={reasonOptions} error={null} />
      )}
    </FormSheet>
  );
}
