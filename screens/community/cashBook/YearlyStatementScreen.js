import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Card from "../../../components/Card.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import PeriodStepper from "../../../components/PeriodStepper.js";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SectionHeader from "../../../components/SectionHeader.js";
import {
  createYearlyStatement,
  getStatementYearRange,
} from "../../../domain/community/yearlyStatement.js";
import { createYearlyStatementDocument } from "../../../domain/community/yearlyStatementDocument.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCashBook, useOverview } from "../../../hooks/community/useCommunityRecords.js";
import { combineResults } from "../../../hooks/useLiveData.js";
import DocumentActions from "../shared/DocumentActions.js";
import { joinDetails } from "../shared/joinDetails.js";
import StatementRows from "./StatementRows.js";

export default function YearlyStatementScreen({ route }) {
  const { t } = useTranslation();
  const { community, today } = useCommunity();
  const { formatPeriod, formatCompactRupiah } = useCommunityFormatters();
  const [year, setYear] = useState(route.params.year);
  const result = combineResults({ cashBook: useCashBook(), overview: useOverview() });
  const title = t("community.yearlyStatement.title");

  function renderMonth({ period, duesIdr, incomeIdr, expenseIdr, correctionIdr, closingIdr }) {
    const details = [
      t("community.yearlyStatement.cashFlow", {
        received: formatCompactRupiah(duesIdr + incomeIdr),
        spent: formatCompactRupiah(expenseIdr),
      }),
      correctionIdr !== 0 &&
        t("community.yearlyStatement.correction", { amountIdr: correctionIdr }),
    ];
    return (
      <ListRow
        key={period}
        title={formatPeriod(period, "month")}
        subtitle={joinDetails(details)}
        value={formatRupiah(closingIdr)}
      />
    );
  }

  function renderStatement({ cashBook, overview }) {
    const statement = createYearlyStatement({ cashBook, overview, year, today });
    return (
      <ScreenContainer
        title={title}
        footer={
          <DocumentActions
            createDocument={() => createYearlyStatementDocument(community, statement)}
          />
        }
      >
        <Card>
          <PeriodStepper
            isInCard
            value={year}
            {...getStatementYearRange(cashBook, today)}
            onChange={setYear}
          />
          <StatementRows statement={statement} />
        </Card>
        <Banner
          tone={statement.arrears.amountIdr > 0 ? "danger" : "success"}
          icon="time-outline"
          title={t("community.yearlyStatement.arrears")}
          message={formatPeriod(today, "date")}
          value={formatRupiah(statement.arrears.amountIdr)}
        />
        <SectionHeader title={t("community.yearlyStatement.months")} />
        <ListCard>{statement.months.map(renderMonth)}</ListCard>
      </ScreenContainer>
    );
  }

  return (
    <RecordScreen title={title} result={result}>
      {renderStatement}
    </RecordScreen>
  );
}
