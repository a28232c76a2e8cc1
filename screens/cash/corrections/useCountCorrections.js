import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listCorrectableFields } from "../../../domain/cash/cashCorrection.js";
import { useCashCorrection } from "../../../hooks/cash/useCashCorrections.js";
import { useSession } from "../../../hooks/useSession.js";
import CountCorrectionSheet from "./CountCorrectionSheet.js";

/** Returns the `actions` that correct `cashSession`'s counts, and the `sheet` that they open. */
export function useCountCorrections(cashSession) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const fields = listCorrectableFields(cashSession, staff);
  const { data: correction } = useCashCorrection(fields.length > 0 ? cashSession.id : null);
  const [selectedField, setSelectedField] = useState(null);

  return {
    actions: fields.map((field) => ({
      label: t(`countCorrections.titles.${field}`),
      disabled: correction === undefined,
      onPress: () => setSelectedField(field),
    })),
    sheet: fields.includes(selectedField) && (
      <CountCorrectionSheet
        cashSession={cashSession}
        correction={correction}
        field={selectedField}
        onClose={() => setSelectedField(null)}
      />
    ),
  };
}
