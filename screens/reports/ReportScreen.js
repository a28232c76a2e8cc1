import { useState } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import IconButton from "../../components/IconButton.js";
import PeriodStepper from "../../components/PeriodStepper.js";
import QueryView from "../../components/QueryView.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { PERIOD_FORMATS } from "../../domain/businessDate.js";
import { useReport } from "../../hooks/reports/useReports.js";
import ExportSheet from "./ExportSheet.js";
import ReportSections from "./ReportSections.js";
import RevenueOverview from "./RevenueOverview.js";
import RevenueSkeleton from "./RevenueSkeleton.js";
import { useReportPeriod } from "./useReportPeriod.js";

export default function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { now, period, unit, maxPeriod, setPeriod, setUnit } = useReportPeriod(
    route.params?.period,
  );
  const report = useReport(period, now);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const unitOptions = Object.keys(PERIOD_FORMATS).map((value) => ({
    value,
    label: t(`reports.units.${value}`),
  }));

  function openPeriod(innerPeriod) {
    navigation.push("Reports", { period: innerPeriod });
  }

  return (
    <ScreenContainer
      title={t("reports.title")}
      headerActions={<BranchPicker allowsAll />}
      toolbar={
        <Row>
          <Column fill>
            <SegmentedControl options={unitOptions} value={unit} onChange={setUnit} />
          </Column>
          <IconButton
            icon="share-outline"
            label={t("exports.title")}
            disabled={!report.data}
            onPress={() => setIsExportOpen(true)}
          />
        </Row>
      }
    >
      <Card>
        <PeriodStepper isInCard value={period} max={maxPeriod} onChange={setPeriod} />
        {report.isLoading ? (
          <RevenueSkeleton />
        ) : (
          <QueryView result={report}>
            {(data) => <RevenueOverview report={data} onOpenPeriod={openPeriod} />}
          </QueryView>
        )}
      </Card>
      {report.data && <ReportSections report={report.data} />}
      {report.data && isExportOpen && (
        <ExportSheet report={report.data} onClose={() => setIsExportOpen(false)} />
      )}
    </ScreenContainer>
  );
}
