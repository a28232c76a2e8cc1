import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import HeroCard from "../../../components/HeroCard.js";
import IconButton from "../../../components/IconButton.js";
import PaginatedList from "../../../components/PaginatedList.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useBillingRuns } from "../../../hooks/community/useCommunityRecords.js";
import BillingRunCard from "./BillingRunCard.js";
import DuesPlanSummary from "./DuesPlanSummary.js";

export default function BillingScreen({ navigation }) {
  const { t } = useTranslation();
  const runs = useBillingRuns();

  return (
    <ScreenContainer
      title={t("community.billing.title")}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="settings-outline"
          label={t("community.plan.title")}
          onPress={() => navigation.navigate("CommunityDuesPlan")}
        />
      }
      footer={
        <Button
          icon="add"
          label={t("community.oneOff.create")}
          onPress={() => navigation.navigate("CommunityBillForm")}
        />
      }
    >
      <PaginatedList
        result={runs}
        header={
          <HeroCard>
            <DuesPlanSummary />
          </HeroCard>
        }
        skeletonHeights={[110, 110, 110]}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t("community.history.bills.emptyTitle")}
            hint={t("community.billing.emptyHint")}
          />
        }
        renderItem={({ item }) => <BillingRunCard run={item} />}
      />
    </ScreenContainer>
  );
}
