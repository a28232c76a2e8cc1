import { useState } from "react";
import { useTranslation } from "react-i18next";
import GroupedList from "../../../components/GroupedList.js";
import HeroCard from "../../../components/HeroCard.js";
import NoMatchState from "../../../components/NoMatchState.js";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import Text from "../../../components/Text.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useBillingRun, useRunBills } from "../../../hooks/community/useCommunityRecords.js";
import BillRow from "../bills/BillRow.js";
import BillSheet from "../bills/BillSheet.js";
import AmountFigure from "../shared/AmountFigure.js";
import RunBanners from "./RunBanners.js";
import RunProgress from "./RunProgress.js";
import VoidRunButton from "./VoidRunButton.js";

export default function BillingRunScreen({ route }) {
  const { t } = useTranslation();
  const { formatBillTitle } = useCommunityFormatters();
  const { runId } = route.params;
  const [filter, setFilter] = useState("all");
  const [openedBill, setOpenedBill] = useState(null);
  const result = useBillingRun(runId);
  const bills = useRunBills(runId, filter);
  const title = t("community.billing.runTitle");

  function renderHeader(run) {
    const filterOptions = [
      { value: "all", label: t("common.all") },
      {
        value: "unpaid",
        label: t("community.standings.unpaid"),
        count: run.billCount - run.paidCount,
      },
      { value: "paid", label: t("community.standings.settled"), count: run.paidCount },
    ];
    return (
      <>
        <HeroCard>
          <Text variant="section" tone="inverse">
            {formatBillTitle(run)}
          </Text>
          <AmountFigure
            isInverse
            label={t("community.billing.collected")}
            amountIdr={run.collectedIdr}
          />
          <RunProgress isInverse run={run} />
        </HeroCard>
        <RunBanners run={run} />
        <SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />
      </>
    );
  }

  return (
    <RecordScreen title={title} result={result}>
      {(run) => (
        <ScreenContainer
          title={title}
          isScrollable={false}
          headerActions={<VoidRunButton run={run} />}
        >
          <GroupedList
            result={bills}
            header={renderHeader(run)}
            emptyState={<NoMatchState isSearching={false} />}
            renderRow={(bill) => (
              <BillRow bill={bill} title={bill.memberName} onPress={() => setOpenedBill(bill)} />
            )}
          />
          {openedBill && (
            <BillSheet
              billId={openedBill.id}
              memberId={openedBill.memberId}
              onClose={() => setOpenedBill(null)}
            />
          )}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
