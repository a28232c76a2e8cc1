import { useState } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import Column from "../../components/Column.js";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { getBusinessMonth } from "../../domain/businessDate.js";
import { useCashCorrections } from "../../hooks/cash/useCashCorrections.js";
import { useCashSessionHistory } from "../../hooks/cash/useCashSessions.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useSelectedBranches } from "../../hooks/useSelectedBranches.js";
import { useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";
import CashSessionRow from "./CashSessionRow.js";
import CashDropHistory from "./drops/CashDropHistory.js";

const TABS = ["sessions", "drops"];

function SessionHistory({ filter }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const cashSessions = useCashSessionHistory(filter);
  const { data: corrections = [] } = useCashCorrections(filter);
  const showsBranch = useSelectedBranches().length > 1;

  return (
    <GroupedList
      result={cashSessions}
      emptyState={
        <EmptyState
          illustration="calendar"
          title={t("cashSession.noHistoryTitle")}
          hint={t("cashSession.noHistoryHint")}
        />
      }
      getGroupTitle={({ openedAt }) => formatRelativeDay(openedAt)}
      renderRow={(cashSession) => (
        <CashSessionRow
          cashSession={cashSession}
          showsBranch={showsBranch}
          correction={corrections.find(({ id }) => id === cashSession.id)}
        />
      )}
    />
  );
}

export default function CashSessionHistoryScreen() {
  const { t } = useTranslation();
  const { selectedBranchId: branchId, activeBranch } = useSession();
  const { timeZone } = activeBranch;
  const currentMonth = getBusinessMonth(useNow(), timeZone);
  const [period, setPeriod] = useState(currentMonth);
  const [tab, setTab] = useState("sessions");
  const tabOptions = TABS.map((value) => ({ value, label: t(`cashSession.historyTabs.${value}`) }));
  const filter = { branchId, period, timeZone };

  return (
    <ScreenContainer
      title={t("cashSession.history")}
      isScrollable={false}
      headerActions={<BranchPicker allowsAll />}
      toolbar={
        <Column gap={spacing.sm}>
          <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
          <PeriodStepper value={period} max={currentMonth} onChange={setPeriod} />
        </Column>
      }
    >
      {tab === "sessions" ? (
        <SessionHistory filter={filter} />
      ) : (
        <CashDropHistory filter={filter} />
      )}
    </ScreenContainer>
  );
}
