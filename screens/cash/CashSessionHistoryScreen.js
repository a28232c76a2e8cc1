import { useState } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { getBusinessMonth } from "../../domain/businessDate.js";
import { useCashSessionHistory } from "../../hooks/cash/useCashSessions.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import CashSessionRow from "./CashSessionRow.js";

export default function CashSessionHistoryScreen() {
  const { t } = useTranslation();
  const { selectedBranchId } = useSession();
  const { formatRelativeDay, timeZone } = useFormatters();
  const currentMonth = getBusinessMonth(useNow(), timeZone);
  const [period, setPeriod] = useState(currentMonth);
  const history = useCashSessionHistory({ branchId: selectedBranchId, period, timeZone });

  return (
    <ScreenContainer
      title={t("cashSession.history")}
      isScrollable={false}
      headerActions={<BranchPicker allowsAll />}
      toolbar={<PeriodStepper value={period} max={currentMonth} onChange={setPeriod} />}
    >
      <GroupedList
        result={history}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t("cashSession.noHistoryTitle")}
            hint={t("cashSession.noHistoryHint")}
          />
        }
        getGroupTitle={({ openedAt }) => formatRelativeDay(openedAt)}
        renderRow={(cashSession) => <CashSessionRow cashSession={cashSession} />}
      />
    </ScreenContainer>
  );
}
