import { useTranslation } from "react-i18next";
import Field from "../../../components/Field.js";
import Icon from "../../../components/Icon.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import QueryView from "../../../components/QueryView.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { useRewards } from "../../../hooks/loyalty/useRewards.js";

/** A reward that the order holds is listed with the order's terms, even after it was deleted. */
function includeHeldRewards(rewards, heldRewards) {
  const entries = [...rewards, ...heldRewards].filter(Boolean).map((reward) => [reward.id, reward]);
  return [...new Map(entries).values()];
}

/** Toggles one reward that `points` can pay for. `value` is a reward or null. */
export default function RewardPicker({ points, value, savedReward, onChange }) {
  const { t } = useTranslation();
  const rewards = useRewards();
  const data = rewards.data && includeHeldRewards(rewards.data, [savedReward, value]);

  function renderReward(reward) {
    const { id, name, costPoints, discountIdr } = reward;
    const isSelected = id === value?.id;
    const isAvailable = isSelected || costPoints <= points;
    const terms = [
      t("orders.points", { count: costPoints }),
      discountIdr > 0 && t("orders.deductions.rewardDiscount", { discountIdr }),
    ];
    const checkbox = (
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        tone={isSelected ? "primary" : "secondary"}
      />
    );
    const shortfallText = t("orders.deductions.missingPoints", { points: costPoints - points });

    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isAvailable}
        leading={<IconTile icon="gift-outline" tone={isAvailable ? "violet" : "neutral"} />}
        title={name}
        subtitle={terms.filter(Boolean).join(" · ")}
        trailing={isAvailable ? checkbox : <StatusBadge label={shortfallText} />}
        onPress={() => onChange(isSelected ? null : reward)}
      />
    );
  }

  return (
    <QueryView result={{ ...rewards, data }} skeletonHeights={[72]} emptyState={null}>
      {(records) => (
        <Field label={t("orders.deductions.rewards")}>
          <ListCard>{records.map(renderReward)}</ListCard>
        </Field>
      )}
    </QueryView>
  );
}
