import { useTranslation } from "react-i18next";
import { spacing } from "../theme/index.js";
import ChipGroup from "./ChipGroup.js";
import Column from "./Column.js";
import TextField from "./TextField.js";

/** The required reason for a change. A tap on one of the strings in `suggestions` enters it. */
export default function ReasonField({ suggestions = [], ...fieldProps }) {
  const { t } = useTranslation();

  return (
    <Column gap={spacing.sm}>
      {suggestions.length > 0 && (
        <ChipGroup
          options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={fieldProps.value}
          onChange={fieldProps.onChange}
        />
      )}
      <TextField
        label={t("common.reason")}
        placeholder={t("common.reasonPlaceholder")}
        {...fieldProps}
      />
    </Column>
  );
}
