import { useState } from "react";
import { useTranslation } from "react-i18next";
import PickerField from "../../../components/PickerField.js";
import SelectField from "../../../components/SelectField.js";
import { formatRupiah } from "../../../domain/money.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useNow } from "../../../hooks/useNow.js";
import PastDuesSheet from "./PastDuesSheet.js";

const YEAR_OFFSETS = [0, 1, 2, 3, 4];

export default function HistoryFields({
  preview,
  previewMutation,
  onChangeYear,
  onChangeSettings,
}) {
  const { t } = useTranslation();
  const { formatDate, formatPeriod } = useFormatters();
  const [isEditingDues, setIsEditingDues] = useState(false);
  const { layout, assumptions } = preview;
  const { firstPeriod, lastPeriod, pastDuesIdr } = assumptions;
  const currentYear = Number(formatDate(useNow(), "year"));
  const years = YEAR_OFFSETS.map((offset) => currentYear - offset);

  function changeDues(values) {
    setIsEditingDues(false);
    onChangeSettings(values);
  }

  return (
    <>
      {layout.needsYear && (
        <SelectField
          label={t("imports.assumptions.year")}
          hint={t("imports.assumptions.yearHint")}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={layout.year}
          onChange={onChangeYear}
        />
      )}
      {firstPeriod && (
        <PickerField
          label={t("imports.assumptions.pastDues")}
          hint={t("imports.assumptions.historyRange", {
            first: formatPeriod(firstPeriod, "monthYear"),
            last: formatPeriod(lastPeriod, "monthYear"),
          })}
          text={formatRupiah(pastDuesIdr)}
          onPress={() => setIsEditingDues(true)}
        />
      )}
      {isEditingDues && (
        <PastDuesSheet
          pastDuesIdr={pastDuesIdr}
          mutation={previewMutation}
          onSubmit={changeDues}
          onClose={() => setIsEditingDues(false)}
        />
      )}
    </>
  );
}
