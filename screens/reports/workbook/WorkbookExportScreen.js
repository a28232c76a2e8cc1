import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listCurrentDates } from "../../../domain/reports/report.js";
import { getElapsedRange } from "../../../domain/reports/workbook/exportRange.js";
import { useWorkbookExport } from "../../../hooks/reports/useWorkbookExport.js";
import { useNow } from "../../../hooks/useNow.js";
import { useSelectedBranches } from "../../../hooks/useSelectedBranches.js";
import { useSession } from "../../../hooks/useSession.js";
import WorkbookFiles from "./WorkbookFiles.js";
import WorkbookRangeForm from "./WorkbookRangeForm.js";

/** The range starts as the report's `route.params.period`. */
export default function WorkbookExportScreen({ route }) {
  const { i18n } = useTranslation();
  const { selectedBranchId: branchId } = useSession();
  const today = listCurrentDates(useSelectedBranches(), useNow()).sort().at(-1);
  const [range, setRange] = useState(() => getElapsedRange(route.params.period, today));
  const workbookExport = useWorkbookExport();

  function startExport() {
    workbookExport.startExport({ range, branchId, language: i18n.language });
  }

  if (workbookExport.input) return <WorkbookFiles workbookExport={workbookExport} />;
  return (
    <WorkbookRangeForm range={range} today={today} onChange={setRange} onSubmit={startExport} />
  );
}
