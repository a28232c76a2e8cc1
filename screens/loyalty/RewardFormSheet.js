import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { saveReward } from "../../data/loyalty/rewards.js";
import { toIdrPerPoint } from "../../domain/loyalty/pointsRate.js";
import { rewardSchema } from "../../domain/loyalty/reward.js";
import { formatInteger } from "../../domain/money.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import DeleteRewardButton from "./DeleteRewardButton.js";

const BLANK_REWARD = { name: "", costPoints: "", discountIdr: "" };

function toFormValues(reward) {
  return { ...reward, costPoints: formatInteger(reward.costPoints) };
}

export default function RewardFormSheet({ reward, onClose }) {
  const { t } = useTranslation();
  const { pointsPerIdr } = useSession().business;
  const newRewardId = useDocumentId();
  const form = useSchemaForm(rewardSchema, reward ? toFormValues(reward) : BLANK_REWARD);
  const { expectedRecord, showStoredRecord } = useExpectedRecord(reward, form, toFormValues);
  const costText = useWatch({ control: form.control, name: "costPoints" });
  const mutation = useMutation(saveReward, {
    successMessage: t("rewards.saved"),
    onSuccess: onClose,
    onError: showStoredRecord,
  });

  function getCostHint() {
    const costPoints = rewardSchema.shape.costPoints.safeParse(costText).data;
    if (!costPoints || pointsPerIdr === 0) return null;
    return t("rewards.costHint", { amountIdr: costPoints * toIdrPerPoint(pointsPerIdr) });
  }

  return (
    <FormSheet
      title={reward ? t("rewards.edit") : t("rewards.newReward")}
      headerRight={reward && <DeleteRewardButton reward={reward} onDeleted={onClose} />}
      form={form}
      mutation={mutation}
      submitLabel={t("rewards.save")}
      onSubmit={(terms) =>
        mutation.run({ rewardId: reward?.id ?? newRewardId, expectedRecord, ...terms })
      }
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        label={t("rewards.name")}
        placeholder={t("rewards.namePlaceholder")}
      />
      <FormField
        form={form}
        name="costPoints"
        icon="star-outline"
        label={t("rewards.cost")}
        hint={getCostHint()}
        keyboardType="number-pad"
      />
      <FormField
        form={form}
        name="discountIdr"
        as={AmountInput}
        label={t("rewards.discount")}
        hint={t("rewards.discountHint")}
      />
    </FormSheet>
  );
}
