import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import SaveButton from "../../../components/SaveButton.js";
import SelectField from "../../../components/SelectField.js";
import Sheet from "../../../components/Sheet.js";
import { IMPORT_FIELDS } from "../../../domain/imports/importSchemas.js";
import { formatColumnName } from "../importDisplay.js";

const IGNORED = "ignored";

/** Another sheet or header row has other columns, so choosing one reloads the preview at once. */
export default function ColumnSheet({ request, layout, previewMutation, onClose }) {
  const { t } = useTranslation();
  const [chosenFields, setChosenFields] = useState({});
  const { sheetIndex, sheetNames, headerRowNumber, columns } = layout;
  const getField = ({ index, field }) => chosenFields[index] ?? field ?? IGNORED;
  const fieldOptions = [IGNORED, ...IMPORT_FIELDS[request.kind]].map((value) => ({
    value,
    label: t(`imports.fields.${value}`),
  }));
  const rowOptions = layout.topRows
    .map((description, index) => ({
      value: index + 1,
      label: t("imports.rowNumber", { rowNumber: index + 1 }),
      description,
    }))
    .filter(({ description }) => description);

  function previewLayout(changedLayout) {
    setChosenFields({});
    previewMutation.run({ ...request, layout: changedLayout });
  }

  function applyFields() {
    const fields = columns.map(getField).map((field) => (field === IGNORED ? null : field));
    previewLayout({ ...request.layout, sheetIndex, headerRowNumber, fields });
    onClose();
  }

  return (
    <Sheet
      title={t("imports.columns.edit")}
      hasUnsavedChanges={Object.keys(chosenFields).length > 0}
      isBusy={previewMutation.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorText error={previewMutation.error} />
          <SaveButton mutation={previewMutation} label={t("imports.apply")} onPress={applyFields} />
        </>
      }
    >
      {sheetNames.length > 1 && (
        <SelectField
          label={t("imports.columns.sheet")}
          options={sheetNames.map((label, value) => ({ value, label }))}
          value={sheetIndex}
          onChange={(value) => previewLayout({ sheetIndex: value })}
        />
      )}
      <SelectField
        label={t("imports.columns.headerRow")}
        options={[{ value: 0, label: t("imports.columns.noHeader") }, ...rowOptions]}
        value={headerRowNumber}
        onChange={(value) => previewLayout({ sheetIndex, headerRowNumber: value })}
      />
      {columns
        .filter(({ header, sample }) => header || sample)
        .map((column) => (
          <SelectField
            key={column.index}
            label={formatColumnName(t, column)}
            hint={
              column.sample ? t("imports.columns.sample", { sample: column.sample }) : undefined
            }
            options={fieldOptions}
            value={getField(column)}
            onChange={(field) => setChosenFields({ ...chosenFields, [column.index]: field })}
          />
        ))}
    </Sheet>
  );
}
