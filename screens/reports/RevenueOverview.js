import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
import Divider from "../../components/Divider.js";
import EmptyState from "../../components/EmptyState.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { getPeriodUnit } from "../../domain/businessDate.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import ReportFigures from "./ReportFigures.js";
import { formatComparison } from "./reportLabels.js";
import RevenueSeries from "./RevenueSeries.js";

function ChangeBadge({ changePercent }) {
  const label = `${formatInteger(changePercent)}%`;
  if (changePercent > 0) return <StatusBadge tone="success" icon="arrow-up" label={`+${label}`} />;
  if (changePercent < 0) return <StatusBadge tone="danger" icon="arrow-down" label={label} />;
  return <StatusBadge label={label} />;
}

export default function RevenueOverview({ report, onOpenPeriod }) {
  const { t } = useTranslation();
  const { period, revenueIdr, orderCount, series, isEmpty } = report;
  const { changePercent } = report.comparison;

  if (isEmpty) {
    return (
      <EmptyState
        illustration="chart"
        title={t("reports.emptyTitle")}
        hint={t("reports.emptyHint")}
      />
    );
  }
  return (
    <>
      <Column>
        <Row justify="space-between">
          <Text variant="caption" tone="secondary">
            {t("reports.figures.revenueIdr")}
          </Text>
          {changePercent !== null && <ChangeBadge changePercent={changePercent} />}
        </Row>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatRupiah(revenueIdr)}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatComparison(report, t)}
        </Text>
      </Column>
      <RevenueSeries
        key={period}
        unit={getPeriodUnit(period)}
        series={series}
        onOpenPeriod={onOpenPeriod}
      />
      <Divider isDashed />
      <ReportFigures figures={report} />
      <Text variant="caption" tone="secondary">
        {t("reports.figuresHint", { count: orderCount })}
      </Text>
    </>
  );
}
