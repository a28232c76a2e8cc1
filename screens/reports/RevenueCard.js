import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import DetailRow from "../../components/DetailRow.js";
import Divider from "../../components/Divider.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { getPeriodUnit } from "../../domain/businessDate.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import { formatComparison } from "./reportLabels.js";
import RevenueSeries from "./RevenueSeries.js";

function ChangeBadge({ changePercent }) {
  const label = `${formatInteger(changePercent)}%`;
  if (changePercent > 0) return <StatusBadge tone="success" icon="arrow-up" label={`+${label}`} />;
  if (changePercent < 0) return <StatusBadge tone="danger" icon="arrow-down" label={label} />;
  return <StatusBadge label={label} />;
}

export default function RevenueCard({ report, onOpenPeriod }) {
  const { t } = useTranslation();
  const { period, revenueIdr, salesIdr, orderCount, expensesIdr, netIdr, series } = report;
  const { changePercent } = report.comparison;

  return (
    <Card>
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
      <DetailRow
        label={`${t("reports.figures.salesIdr")} · ${t("reports.orderCount", { count: orderCount })}`}
        value={formatRupiah(salesIdr)}
      />
      <DetailRow label={t("reports.figures.expensesIdr")} value={formatRupiah(expensesIdr)} />
      <Divider isDashed />
      <Column>
        <DetailRow
          isTotal
          label={t("reports.figures.netIdr")}
          value={formatRupiah(netIdr)}
          valueTone={netIdr < 0 ? "danger" : "success"}
        />
        <Text variant="caption" tone="secondary">
          {t("reports.netHint")}
        </Text>
      </Column>
    </Card>
  );
}
