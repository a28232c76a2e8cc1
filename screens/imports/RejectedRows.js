import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow.js";
import SaveButton from "../../components/SaveButton.js";
import { useImportFile } from "../../hooks/imports/useImportFile.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import RowNumber from "./RowNumber.js";
import RowSection from "./RowSection.js";

export default function RejectedRows({ title, preview: { layout, errors } }) {
  const { t, i18n } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const fileMutation = useImportFile(t("imports.rejected.fileName"));
  if (errors.length === 0) return null;

  function describeCause({ code, details }) {
    const field = details.field && t(`imports.fields.${details.field}`);
    const key = `imports.causes.${code}`;
    if (field && i18n.exists(key)) return t(key, { field, value: details.value });
    return [field, getErrorMessage({ code, details })].filter(Boolean).join(": ");
  }

  // A month's header gains its year, because the file has no title to take it from.
  function shareRows() {
    const headers = layout.columns.map(({ header, period }) => period ?? header);
    const rows = errors.map((error) => [
      ...layout.columns.map(({ index }) => error.cells[index] ?? ""),
      `${t("imports.rowNumber", { rowNumber: error.rowNumber })}: ${describeCause(error)}`,
    ]);
    fileMutation.run({ rows: [[...headers, t("imports.rejected.causeHeader")], ...rows] });
  }

  return (
    <>
      <RowSection
        title={title}
        rows={errors}
        renderRow={(error) => (
          <ListRow
            leading={<RowNumber rowNumber={error.rowNumber} tone="danger" />}
            title={error.name || t("imports.rejected.unnamed")}
            subtitle={describeCause(error)}
          />
        )}
      />
      <SaveButton
        variant="tonal"
        icon="download-outline"
        mutation={fileMutation}
        label={t("imports.rejected.share")}
        onPress={shareRows}
      />
    </>
  );
}
