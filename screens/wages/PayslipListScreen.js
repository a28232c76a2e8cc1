import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountHero from "../../components/AmountHero.js";
import Banner from "../../components/Banner.js";
import EmptySection from "../../components/EmptySection.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import ShortcutGrid from "../../components/ShortcutGrid.js";
import TextButton from "../../components/TextButton.js";
import { listPayslipDrafts } from "../../data/wages/commands.js";
import { sumBy } from "../../domain/collections.js";
import { isEmptyPayslip } from "../../domain/wages/payslipDraft.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { combineResults } from "../../hooks/useLiveData.js";
import { useOperationResult } from "../../hooks/useOperationResult.js";
import { useCurrentMonth, useMonthPayslips } from "../../hooks/wages/useWages.js";
import CashAdvanceSheet from "./CashAdvanceSheet.js";
import OtherPayslipButton from "./OtherPayslipButton.js";
import PayslipSection from "./PayslipSection.js";

function sumNetPay(payslips) {
  return sumBy(payslips, ({ netIdr }) => netIdr);
}

export default function PayslipListScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(currentMonth);
  const [isGivingAdvance, setIsGivingAdvance] = useState(false);
  const draftResult = useOperationResult(listPayslipDrafts, { month });
  const result = combineResults({ draftList: draftResult, payslips: useMonthPayslips(month) });
  const openRates = () => navigation.navigate("WageRates");
  const openDraft = (staffId) => navigation.navigate("PayslipDraft", { staffId, month });
  const openPayslip = ({ id }) => navigation.navigate("PayslipDetail", { payslipId: id });

  function renderMonth({ draftList: { drafts }, payslips }) {
    const paidPayslips = payslips.filter(({ voided }) => !voided);
    const allPayslips = [...drafts, ...paidPayslips];
    const worker = allPayslips.find(({ role }) => role === "operator") ?? allPayslips[0];
    return (
      <>
        <AmountHero
          label={t("wages.list.total", { month: formatPeriod(month, "month") })}
          amountIdr={sumNetPay(allPayslips)}
          caption={t("wages.list.totalHint")}
          figures={[
            { label: t("wages.list.paid"), amountIdr: sumNetPay(paidPayslips) },
            { label: t("wages.list.unpaid"), amountIdr: sumNetPay(drafts) },
          ]}
        />
        <ShortcutGrid
          shortcuts={[
            {
              label: t("wages.advance.open"),
              icon: "cash-outline",
              tone: "success",
              onPress: () => setIsGivingAdvance(true),
            },
            {
              label: t("wages.work.title"),
              icon: "shirt-outline",
              tone: "violet",
              onPress: () => navigation.navigate("WorkLog", { staffId: worker?.staffId, month }),
            },
            {
              label: t("tabs.Attendance"),
              icon: "finger-print-outline",
              tone: "aqua",
              onPress: () => navigation.navigate("AttendanceLog", { attendanceDate: month }),
            },
            {
              label: t("wages.rates.title"),
              icon: "pricetags-outline",
              tone: "primary",
              onPress: openRates,
            },
          ]}
        />
        {allPayslips.length === 0 && (
          <EmptySection
            illustration="people"
            title={t("wages.list.emptyTitle")}
            hint={t("wages.list.emptyHint")}
          />
        )}
        {drafts.length > 0 && allPayslips.every(isEmptyPayslip) && (
          <Banner
            title={t("wages.payslip.emptyTitle")}
            message={t("wages.list.setUpHint")}
            action={<TextButton label={t("wages.list.setUp")} onPress={openRates} />}
          />
        )}
        <PayslipSection
          title={t("wages.list.unpaid")}
          payslips={drafts}
          onOpen={({ staffId }) => openDraft(staffId)}
        />
        <PayslipSection title={t("wages.list.paid")} payslips={paidPayslips} onOpen={openPayslip} />
        <PayslipSection
          title={t("wages.list.voided")}
          payslips={payslips.filter(({ voided }) => voided)}
          onOpen={openPayslip}
        />
      </>
    );
  }

  return (
    <ScreenContainer
      title={t("wages.title")}
      headerActions={<OtherPayslipButton onSelect={openDraft} />}
      toolbar={<PeriodStepper value={month} max={currentMonth} onChange={setMonth} />}
    >
      <QueryView result={result} skeletonHeights={[170, 100, 260]}>
        {renderMonth}
      </QueryView>
      {isGivingAdvance && (
        <CashAdvanceSheet onSaved={draftResult.retry} onClose={() => setIsGivingAdvance(false)} />
      )}
    </ScreenContainer>
  );
}
