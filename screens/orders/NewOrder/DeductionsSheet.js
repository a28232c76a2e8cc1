import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Button from "../../../components/Button.js";
import DetailRow from "../../../components/DetailRow.js";
import ErrorText from "../../../components/ErrorText.js";
import FormField from "../../../components/FormField.js";
import { captureDomainError } from "../../../domain/captureDomainError.js";
import { sumBy } from "../../../domain/collections.js";
import { assertRedeemable } from "../../../domain/loyalty/points.js";
import { formatInteger, formatRupiah } from "../../../domain/money.js";
import { orderDeductionsSchema } from "../../../domain/orders/orderFormSchemas.js";
import { calculateOrderPricing } from "../../../domain/orders/orderPricing.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import DraftSheet from "./DraftSheet.js";
import RewardPicker from "./RewardPicker.js";

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function calculateTotal(lines, customer, deductions) {
  const pricing = calculateOrderPricing({ lines, ...deductions });
  assertRedeemable(customer, pricing.pointsRedeemed);
  return pricing.totalIdr;
}

export default function DeductionsSheet({ lines, customer, deductions, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(orderDeductionsSchema, {
    discountIdr: deductions.discountIdr || "",
    pointsRedeemed: deductions.pointsRedeemed || "",
    reward: deductions.reward,
  });
  const values = useWatch({ control: form.control });
  const parsedValues = orderDeductionsSchema.safeParse(values).data;
  const { value: totalIdr, error } = captureDomainError(
    () => parsedValues && calculateTotal(lines, customer, parsedValues),
  );
  const payableIdr = sumBy(lines, (line) => line.subtotalIdr) - (parsedValues?.discountIdr ?? 0);
  const maxPoints = Math.min(customer.points, payableIdr);

  function redeemMaxPoints() {
    form.setValue("pointsRedeemed", formatInteger(maxPoints), SET_VALUE_OPTIONS);
  }

  function selectReward(reward) {
    form.setValue("pointsRedeemed", "", SET_VALUE_OPTIONS);
    form.setValue("reward", reward, SET_VALUE_OPTIONS);
  }

  return (
    <DraftSheet
      title={t("orders.deductions.title")}
      form={form}
      summary={
        totalIdr === undefined ? (
          <ErrorText error={error} />
        ) : (
          <DetailRow isTotal label={t("common.total")} value={formatRupiah(totalIdr)} />
        )
      }
      submitLabel={t("orders.deductions.apply")}
      isRefused={Boolean(error)}
      onChange={onChange}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="discountIdr"
        as={AmountInput}
        label={t("orders.deductions.discount")}
      />
      {!values.reward && (
        <FormField
          form={form}
          name="pointsRedeemed"
          label={t("orders.deductions.redeemPoints")}
          hint={t("orders.deductions.pointsHint", { points: customer.points })}
          icon="star-outline"
          placeholder="0"
          keyboardType="number-pad"
        />
      )}
      {!values.reward && maxPoints > 0 && (
        <Button
          variant="tonal"
          size="small"
          label={t("orders.deductions.redeemMaximum", { count: maxPoints })}
          onPress={redeemMaxPoints}
        />
      )}
      <RewardPicker points={customer.points} value={values.reward} onChange={selectReward} />
    </DraftSheet>
  );
}
