import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import FormField from "../../../components/FormField.js";
import { formatInteger } from "../../../domain/money.js";
import RewardPicker from "./RewardPicker.js";

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Edits one of `form`'s fields "pointsRedeemed" and "reward". `savedReward` is a stored order's. */
export default function RedemptionFields({ form, points, payableIdr, savedReward }) {
  const { t } = useTranslation();
  const reward = useWatch({ control: form.control, name: "reward" });
  const maxPoints = Math.min(points, payableIdr);

  function selectReward(newReward) {
    form.setValue("pointsRedeemed", "", SET_VALUE_OPTIONS);
    form.setValue("reward", newReward, SET_VALUE_OPTIONS);
  }

  return (
    <>
      {!reward && (
        <FormField
          form={form}
          name="pointsRedeemed"
          label={t("orders.deductions.redeemPoints")}
          hint={
            points < 0
              ? t("corrections.deductions.negativePoints", { points })
              : t("orders.deductions.pointsHint", { points })
          }
          icon="star-outline"
          placeholder="0"
          keyboardType="number-pad"
        />
      )}
      {!reward && maxPoints > 0 && (
        <Button
          variant="tonal"
          size="small"
          label={t("orders.deductions.redeemMaximum", { count: maxPoints })}
          onPress={() =>
            form.setValue("pointsRedeemed", formatInteger(maxPoints), SET_VALUE_OPTIONS)
          }
        />
      )}
      <RewardPicker
        points={points}
        value={reward}
        savedReward={savedReward}
        onChange={selectReward}
      />
    </>
  );
}
