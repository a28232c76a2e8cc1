import { useState } from "react";
import { useTranslation } from "react-i18next";
import ListRow from "../../../components/ListRow.js";
import OptionSheet from "../../../components/OptionSheet.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { formatColumnName } from "../importDisplay.js";

export const IGNORED = "ignored";

/** Assigns `column` to one of `fields`, or to IGNORED. `value` is the current choice. */
export default function ColumnRow({ column, fields, value, onChange }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const name = formatColumnName(t, column);
  const options = [IGNORED, ...fields].map((field) => ({
    value: field,
    label: t(`imports.fields.${field}`),
  }));

  return (
    <>
      <ListRow
        title={name}
        subtitle={column.sample && t("imports.columns.sample", { sample: column.sample })}
        trailing={
          <StatusBadge
            tone={value === IGNORED ? "neutral" : "primary"}
            icon="chevron-down"
            label={t(`imports.fields.${value}`)}
          />
        }
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={name}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
