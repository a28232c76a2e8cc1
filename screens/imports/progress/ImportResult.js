import { useTranslation } from "react-i18next";
import ListRow from "../../../components/ListRow.js";
import SuccessHeader from "../../../components/SuccessHeader.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { formatSourceName } from "../importDisplay.js";
import ImportSummary from "../ImportSummary.js";
import RowNumber from "../RowNumber.js";
import RowSection from "../RowSection.js";

function listImportCounts({ entryCount, importedCount, skippedCount, rejectedCount }) {
  return [
    { name: "imported", count: importedCount, tone: "success" },
    { name: "skipped", count: skippedCount },
    { name: "rejected", count: rejectedCount + entryCount - importedCount, tone: "danger" },
  ];
}

function listUndoCounts({ importedCount, undoneCount }) {
  return [
    { name: "undone", count: undoneCount },
    { name: "kept", count: importedCount - undoneCount, tone: "warning" },
  ];
}

export default function ImportResult({ importRecord }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, totals, failures, staffName, createdAt } = importRecord;
  const isUndone = status === "undone";
  const details = `${formatSourceName(t, importRecord)}\n${staffName} · ${formatDate(createdAt, "dateTime")}`;

  return (
    <>
      <SuccessHeader title={t(`imports.result.${status}.title`)} message={details} />
      {isUndone ? (
        <ImportSummary counts={listUndoCounts(importRecord)} />
      ) : (
        <ImportSummary counts={listImportCounts(importRecord)} totals={totals} />
      )}
      <RowSection
        title={t(`imports.result.${status}.failures`)}
        rows={failures}
        renderRow={({ rowNumber, name }) => (
          <ListRow
            leading={<RowNumber rowNumber={rowNumber} tone="warning" />}
            title={name}
            subtitle={t(`imports.result.${status}.failureCause`)}
          />
        )}
      />
    </>
  );
}
