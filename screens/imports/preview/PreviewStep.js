import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import SaveButton from "../../../components/SaveButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { startImport } from "../../../data/imports/commands.js";
import { summarizeSelection } from "../../../domain/imports/resolutions.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useMutation } from "../../../hooks/useMutation.js";
import ImportSummary from "../ImportSummary.js";
import RejectedRows from "../RejectedRows.js";
import RowSection from "../RowSection.js";
import AssumptionSection from "./AssumptionSection.js";
import ColumnSection from "./ColumnSection.js";
import MatchSection from "./MatchSection.js";
import SampleRow from "./SampleRow.js";
import SourceCard from "./SourceCard.js";

/** `preview` is the result of `previewMutation` for `request`. */
export default function PreviewStep({
  request,
  preview,
  previewMutation,
  onChangeSource,
  onStarted,
}) {
  const { t } = useTranslation();
  const importId = useDocumentId();
  const [resolutionsBySheet, setResolutionsBySheet] = useState({});
  const startMutation = useMutation(startImport, {
    onSuccess: () => onStarted(importId),
    onError: (error) => error.code === "import/changed" && previewMutation.run(request),
  });
  const { kind } = request;
  const { layout, newCount, matches, errors } = preview;
  const resolutions = resolutionsBySheet[layout.sheetIndex] ?? {};
  const selection = summarizeSelection(preview, resolutions);
  const sectionProps = { request, preview, previewMutation };
  const subject = t(`imports.kinds.${kind}.count`, { count: selection.rowCount });

  function resolveMatches(changes) {
    setResolutionsBySheet({
      ...resolutionsBySheet,
      [layout.sheetIndex]: { ...resolutions, ...changes },
    });
  }

  function confirmImport() {
    startMutation.run({ ...request, importId, resolutions, expectedChecksum: preview.checksum });
  }

  return (
    <ScreenContainer
      title={t(`imports.kinds.${kind}.title`)}
      hasUnsavedChanges={Boolean(request.layout) || Object.keys(resolutions).length > 0}
      footer={
        <>
          <ErrorText error={previewMutation.error ?? startMutation.error} />
          <SaveButton
            mutation={previewMutation.isPending ? previewMutation : startMutation}
            label={
              selection.rowCount > 0 ? t("imports.start", { subject }) : t("imports.nothingNew")
            }
            disabled={selection.rowCount === 0}
            onPress={confirmImport}
          />
        </>
      }
    >
      <SourceCard
        source={request.source}
        layout={layout}
        isLocked={startMutation.isPending || previewMutation.isPending}
        onChange={onChangeSource}
      />
      {layout.missingFields.length === 0 && (
        <ImportSummary
          counts={[
            { name: "new", count: newCount, tone: "success" },
            { name: "existing", count: matches.length },
            { name: "rejected", count: errors.length, tone: "danger" },
          ]}
          totals={selection.totals}
        />
      )}
      <MatchSection
        kind={kind}
        matches={matches}
        resolutions={resolutions}
        omittedMatches={selection.omittedMatches}
        onResolve={resolveMatches}
      />
      <ColumnSection {...sectionProps} />
      <AssumptionSection {...sectionProps} totals={selection.totals} />
      <RejectedRows title={t("imports.rejected.title")} preview={preview} />
      <RowSection
        title={t("imports.samples")}
        rows={preview.sampleRows}
        renderRow={(row) => <SampleRow row={row} />}
      />
    </ScreenContainer>
  );
}
