import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import EmptySection from "../../components/EmptySection.js";
import GroupedList from "../../components/GroupedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { MAX_REWARD_COUNT } from "../../domain/loyalty/reward.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useRewards } from "../../hooks/loyalty/useRewards.js";
import { useHasRole } from "../../hooks/useSession.js";
import { showToast } from "../../hooks/useToastStore.js";
import PointsRateHero from "./PointsRateHero.js";
import RewardFormSheet from "./RewardFormSheet.js";
import RewardRow from "./RewardRow.js";

export default function LoyaltyScreen() {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const rewards = useRewards();
  const [isAdding, setIsAdding] = useState(false);
  const [editedReward, setEditedReward] = useState(null);

  function addReward() {
    if (rewards.data?.length >= MAX_REWARD_COUNT)
      showToast(t("rewards.limitReached", { limit: MAX_REWARD_COUNT }), "danger");
    else setIsAdding(true);
  }

  return (
    <ScreenContainer
      title={t("loyalty.title")}
      isScrollable={false}
      footer={isOwner && <Button icon="add" label={t("rewards.add")} onPress={addReward} />}
    >
      <GroupedList
        result={rewards}
        header={
          <>
            <PointsRateHero />
            <SectionHeader title={t("rewards.title")} />
          </>
        }
        skeletonHeights={[190]}
        emptyState={
          <EmptySection
            illustration="gift"
            title={t("rewards.emptyTitle")}
            hint={isOwner ? t("rewards.emptyHint") : t("rewards.emptyStaffHint")}
          />
        }
        renderRow={(reward) => (
          <RewardRow reward={reward} onPress={isOwner ? () => setEditedReward(reward) : null} />
        )}
      />
      {isAdding && <RewardFormSheet onClose={() => setIsAdding(false)} />}
      {editedReward && (
        <RewardFormSheet reward={editedReward} onClose={() => setEditedReward(null)} />
      )}
    </ScreenContainer>
  );
}
