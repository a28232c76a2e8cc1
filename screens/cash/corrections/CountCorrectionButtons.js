import { useState } from "react";
import { useTranslation } from "react-i18next";
import Row from "../../../components/Row.js";
import TextButton from "../../../components/TextButton.js";
import { listCorrectableFields } from "../../../domain/cash/cashCorrection.js";
import { useCashCorrection } from "../../../hooks/cash/useCashCorrections.js";
import { useSession } from "../../../hooks/useSession.js";
import CountCorrectionSheet from "./CountCorrectionSheet.js";

export default function CountCorrectionButtons({ cashSession }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const fields = listCorrectableFields(cashSession, staff);
  const { data: correction } = useCashCorrection(fields.length > 0 ? cashSession.id : null);
  const [selectedField, setSelectedField] = useState(null);
  if (fields.length === 0) return null;

  return (
    <>
      <Row wrap justify="space-around">
        {fields.map((field) => (
          <TextButton
            key={field}
            label={t(`countCorrections.titles.${field}`)}
            disabled={correction === undefined}
            onPress={() => setSelectedField(field)}
          />
        ))}
      </Row>
      {selectedField && (
        <CountCorrectionSheet
          cashSession={cashSession}
          correction={correction}
          field={selectedField}
          onClose={() => setSelectedField(null)}
        />
      )}
    </>
  );
}
