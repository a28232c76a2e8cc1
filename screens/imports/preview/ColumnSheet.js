import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import ListCard from "../../../components/ListCard.js";
import SaveButton from "../../../components/SaveButton.js";
import SelectField from "../../../components/SelectField.js";
import Sheet from "../../../components/Sheet.js";
import { IMPORT_FIELDS } from "../../../domain/imports/importSchemas.js";
import ColumnRow, { IGNORED } from "./ColumnRow.js";

/** Another sheet or header row has other columns, so choosing one reloads the preview at once. */
export default function ColumnSheet({ request, layout, previewMutation, onClose }) {
  const { t } = useTranslation();
  const [chosenFields, setChosenFields] = useState({});
  const { sheetIndex, sheetNames, headerRowNumber, columns } = layout;
  const getField = ({ index, field }) => chosenFields[index] ?? field ?? IGNORED;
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
      <ListCard>
        {columns
          .filter(({ header, sample }) => header || sample)
          .map((column) => (
            <ColumnRow
              key={column.index}
              column={column}
              fields={IMPORT_FIELDS[request.kind]}
              value={getField(column)}
              onChange={(field) => setChosenFields({ ...chosenFields, [column.index]: field })}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
