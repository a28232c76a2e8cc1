import { useTranslation } from "react-i18next";
import EmptySection from "../../components/EmptySection.js";
import GroupedList from "../../components/GroupedList.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useCashLedger } from "../../hooks/cash/useCashSessions.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import ExpenseRow from "../expenses/ExpenseRow.js";
import MovementRow from "./MovementRow.js";
import SessionPaymentRow from "./SessionPaymentRow.js";

/** Lists `cashSession`'s entries. `children` scroll above them, and `action` is beside their title. */
export default function CashLedger({ cashSession, action, children }) {
  const { t } = useTranslation();
  const { timeZone } = useSession().getBranch(cashSession.branchId);
  const { formatDate, formatRelativeDay } = useFormatters(timeZone);
  const ledger = useCashLedger(cashSession);

  function renderEntry({ type, at, record }) {
    const time = formatDate(at, "time");
    if (type === "payment") return <SessionPaymentRow payment={record} time={time} />;
    if (type === "movement") return <MovementRow movement={record} time={time} />;
    return <ExpenseRow expense={record} details={[time, t("expenses.singular")]} />;
  }

  return (
    <GroupedList
      result={ledger}
      header={
        <>
          {children}
          <SectionHeader title={t("cashLedger.title")} action={action} />
        </>
      }
      skeletonHeights={[190]}
      emptyState={
        <EmptySection
          illustration="receipt"
          title={t("cashLedger.emptyTitle")}
          hint={t("cashLedger.emptyHint")}
        />
      }
      getGroupTitle={({ at }) => formatRelativeDay(at)}
      renderRow={renderEntry}
    />
  );
}
