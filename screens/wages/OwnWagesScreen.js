import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountHero from "../../components/AmountHero.js";
import EmptySection from "../../components/EmptySection.js";
import GroupedList from "../../components/GroupedList.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { getPayslipDraft } from "../../data/wages/commands.js";
import { formatRupiah } from "../../domain/money.js";
import { useOperationResult } from "../../hooks/useOperationResult.js";
import { useSession } from "../../hooks/useSession.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";
import { useCurrentMonth, useOwnPayslips } from "../../hooks/wages/useWages.js";

export default function OwnWagesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatRange, formatStatus } = useWageFormatters();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(currentMonth);
  const params = { staffId: useSession().staff.id, month };
  const draftResult = useOperationResult(getPayslipDraft, params);
  const payslips = useOwnPayslips();

  function renderEarnings({ draft }) {
    if (!draft) {
      return (
        <EmptySection
          illustration="calendar"
          title={t("wages.draft.settledTitle")}
          hint={t("wages.draft.settledHint")}
        />
      );
    }
    return (
      <AmountHero
        label={t("wages.own.earnings")}
        amountIdr={draft.wageIdr}
        caption={formatRange(draft)}
        figures={
          draft.entries.length > 0
            ? [{ label: t("wages.list.totalHint"), amountIdr: draft.netIdr }]
            : []
        }
      />
    );
  }

  const header = (
    <>
      <PeriodStepper value={month} max={currentMonth} onChange={setMonth} />
      <QueryView result={draftResult} skeletonHeights={[110]}>
        {renderEarnings}
      </QueryView>
      <ListCard>
        <ListRow
          leading={<IconTile icon="receipt-outline" tone="success" />}
          title={t("wages.own.details")}
          subtitle={t("wages.own.detailsHint")}
          onPress={() => navigation.navigate("PayslipDraft", params)}
        />
        <ListRow
          leading={<IconTile icon="shirt-outline" tone="violet" />}
          title={t("wages.work.title")}
          subtitle={t("wages.own.workHint")}
          onPress={() => navigation.navigate("WorkLog", params)}
        />
      </ListCard>
      <SectionHeader title={t("wages.own.payslips")} />
    </>
  );

  return (
    <ScreenContainer title={t("wages.ownTitle")} isScrollable={false}>
      <GroupedList
        result={payslips}
        header={header}
        emptyState={
          <EmptySection
            illustration="wallet"
            title={t("wages.own.emptyTitle")}
            hint={t("wages.own.emptyHint")}
          />
        }
        renderRow={(payslip) => (
          <ListRow
            title={formatRange(payslip)}
            subtitle={formatStatus(payslip)}
            value={formatRupiah(payslip.netIdr)}
            valueTone={payslip.voided ? "secondary" : "success"}
            onPress={() => navigation.navigate("PayslipDetail", { payslipId: payslip.id })}
          />
        )}
      />
    </ScreenContainer>
  );
}
