import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import ProgressBar from "../../components/ProgressBar.js";
import Text from "../../components/Text.js";
import { useRewards } from "../../hooks/loyalty/useRewards.js";

export default function PointsBalanceHero({ customer: { name, points } }) {
  const { t } = useTranslation();
  const nextReward = useRewards().data?.find(({ costPoints }) => costPoints > points);

  return (
    <HeroCard>
      <Column>
        <Text variant="label" tone="inverse">
          {name}
        </Text>
        <Text variant="display" tone="inverse">
          {t("loyalty.pointCount", { count: points })}
        </Text>
      </Column>
      {nextReward && (
        <>
          <ProgressBar
            tone="inverse"
            label={nextReward.name}
            value={points}
            max={nextReward.costPoints}
          />
          <Text variant="caption" tone="inverse">
            {t("loyalty.nextReward", {
              count: nextReward.costPoints - points,
              name: nextReward.name,
            })}
          </Text>
        </>
      )}
    </HeroCard>
  );
}
