import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useCustomer, usePointsLedger } from "../../hooks/customers/useCustomers.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import PointsBalanceHero from "./PointsBalanceHero.js";
import PointsEntryRow from "./PointsEntryRow.js";

export default function PointsHistoryScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { customerId } = route.params;
  const result = useCustomer(customerId);
  const ledger = usePointsLedger(customerId);

  return (
    <RecordScreen title={t("loyalty.history")} result={result}>
      {(customer) => (
        <ScreenContainer title={t("loyalty.history")} isScrollable={false}>
          <GroupedList
            result={ledger}
            header={<PointsBalanceHero customer={customer} />}
            emptyState={
              <EmptyState
                illustration="gift"
                title={t("loyalty.noHistoryTitle")}
                hint={t("loyalty.earningHint")}
              />
            }
            getGroupTitle={({ createdAt }) => formatDate(createdAt, "monthYear")}
            renderRow={(entry) => <PointsEntryRow entry={entry} />}
          />
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
