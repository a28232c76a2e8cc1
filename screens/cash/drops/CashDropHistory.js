import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import GroupedList from "../../../components/GroupedList.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { useCashDrops } from "../../../hooks/cash/useCashDrops.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import VarianceBadge from "../VarianceBadge.js";
import CashDropRow from "./CashDropRow.js";
import { DROP_STATUS_TONES } from "./dropDisplay.js";

export default function CashDropHistory({ filter }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const cashDrops = useCashDrops(filter);

  function renderStatus({ status, amountIdr, receivedIdr }) {
    if (status === "confirmed" && receivedIdr !== amountIdr) {
      return <VarianceBadge varianceIdr={receivedIdr - amountIdr} />;
    }
    return (
      <StatusBadge tone={DROP_STATUS_TONES[status]} label={t(`cashDrops.statuses.${status}`)} />
    );
  }

  return (
    <GroupedList
      result={cashDrops}
      emptyState={
        <EmptyState
          illustration="cashRegister"
          title={t("cashDrops.emptyTitle")}
          hint={t("cashDrops.emptyHint")}
        />
      }
      getGroupTitle={({ createdAt }) => formatRelativeDay(createdAt)}
      renderRow={(cashDrop) => (
        <CashDropRow
          cashDrop={cashDrop}
          showsDate={false}
          title={t(`cashDrops.sources.${cashDrop.source}`)}
          trailing={renderStatus(cashDrop)}
        />
      )}
    />
  );
}
