import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import Column from "../../components/Column.js";
import ErrorText from "../../components/ErrorText.js";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import Sheet from "../../components/Sheet.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { createExportFormat } from "../../domain/reports/exportFormats.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useLiabilities } from "../../hooks/prepaid/usePrepaid.js";
import { useCsvExport } from "../../hooks/reports/useCsvExport.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useSelectedBranches } from "../../hooks/useSelectedBranches.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import { colors } from "../../theme/index.js";
import ExportProgress from "./ExportProgress.js";
import { createReportDocument } from "./reportDocument.js";
import { formatReportPeriod } from "./reportLabels.js";

const CSV_ICONS = {
  orders: "receipt-outline",
  payments: "wallet-outline",
  expenses: "cash-outline",
  customers: "person-outline",
  prepaidLedger: "ticket-outline",
};

export default function ExportSheet({ report, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business, selectedBranchId, getBranch } = useSession();
  const { formatPeriod } = useFormatters();
  const getCategoryName = useCategoryName();
  const { sharePdf, isPending: isPdfPending } = useSharing();
  const branches = useSelectedBranches();
  const isOnline = useIsOnline();
  const csvExport = useCsvExport();
  const { data: liabilities, isLoading: areLiabilitiesLoading } = useLiabilities();
  const { hasPrepaid } = business;
  const { period } = report;
  const csvEntries = Object.entries(CSV_ICONS).filter(
    ([collection]) => hasPrepaid || collection !== "prepaidLedger",
  );
  const branchName = getBranch(selectedBranchId)?.name ?? t("common.allBranches");
  const scopeText = `${formatReportPeriod(period, formatPeriod)} · ${branchName}`;
  const tableTone = isOnline ? "success" : "neutral";

  function exportPdf() {
    const context = { t, formatPeriod, getCategoryName, businessName: business.name, scopeText };
    const title = `${t("reports.title")} ${branchName} ${period}`;
    sharePdf({ title, ...createReportDocument(report, { ...context, liabilities }) });
  }

  function openWorkbookExport() {
    onClose();
    navigation.navigate("WorkbookExport", { period });
  }

  function exportCsv(collection) {
    const name = t(`exports.collections.${collection}`);
    csvExport.startExport({
      title: collection === "customers" ? name : `${name} ${branchName} ${period}`,
      filter: { collection, period, branches, hasPrepaid },
      ...createExportFormat(collection, { t, getBranch, getCategoryName, hasPrepaid }),
    });
  }

  return (
    <Sheet title={t("exports.title")} onClose={onClose}>
      <Text tone="secondary">{scopeText}</Text>
      <OfflineBanner />
      <ErrorText error={csvExport.error} />
      {csvExport.progress ? (
        <ExportProgress {...csvExport.progress} onCancel={csvExport.cancelExport} />
      ) : (
        <Column>
          <ListRow
            leading={<IconTile icon="document-text-outline" />}
            title={t("exports.report")}
            subtitle={t("exports.hints.report")}
            trailing={
              isPdfPending ? (
                <ActivityIndicator color={colors.primary} />
              ) : (
                <StatusBadge tone="primary" label="PDF" />
              )
            }
            disabled={areLiabilitiesLoading}
            onPress={exportPdf}
          />
          <ListRow
            leading={<IconTile icon="grid-outline" tone={tableTone} />}
            title={t("workbook.title")}
            subtitle={t("exports.hints.workbook")}
            trailing={<StatusBadge tone={tableTone} label="Excel" />}
            disabled={!isOnline || isPdfPending}
            onPress={openWorkbookExport}
          />
          {csvEntries.map(([collection, icon]) => (
            <ListRow
              key={collection}
              leading={<IconTile icon={icon} tone={tableTone} />}
              title={t(`exports.collections.${collection}`)}
              subtitle={t(`exports.hints.${collection}`)}
              trailing={<StatusBadge tone={tableTone} label="CSV" />}
              disabled={!isOnline || isPdfPending}
              onPress={() => exportCsv(collection)}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
