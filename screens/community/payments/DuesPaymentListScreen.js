import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import GroupedList from "../../../components/GroupedList.js";
import PeriodStepper from "../../../components/PeriodStepper.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { usePeriodPayments } from "../../../hooks/community/useCommunityRecords.js";
import DuesPaymentRow from "./DuesPaymentRow.js";

export default function DuesPaymentListScreen({ route }) {
  const { t } = useTranslation();
  const { community, currentPeriod } = useCommunity();
  const [period, setPeriod] = useState(route.params.period);
  const payments = usePeriodPayments(period);

  return (
    <ScreenContainer
      title={t("community.cashBook.dues")}
      isScrollable={false}
      toolbar={
        <PeriodStepper
          value={period}
          min={community.createdPeriod}
          max={currentPeriod}
          onChange={setPeriod}
        />
      }
    >
      <GroupedList
        result={payments}
        emptyState={
          <EmptyState
            illustration="receipt"
            title={t("community.history.payments.emptyTitle")}
            hint={t("community.history.payments.emptyHint")}
          />
        }
        renderRow={(payment) => <DuesPaymentRow showsMember payment={payment} />}
      />
    </ScreenContainer>
  );
}
