import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import DetailRow from "../../components/DetailRow.js";
import Sheet from "../../components/Sheet.js";
import { calculateCountedCash, DENOMINATIONS } from "../../domain/cash/denominations.js";
import { formatRupiah } from "../../domain/money.js";
import DenominationRow from "./DenominationRow.js";

export default function DenominationSheet({ counts, onChange, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t("denominations.title")}
      onClose={onClose}
      footer={
        <>
          <DetailRow
            isTotal
            label={t("common.total")}
            value={formatRupiah(calculateCountedCash(counts))}
            valueTone="primary"
          />
          <Button label={t("denominations.done")} onPress={onClose} />
        </>
      }
    >
      <Column>
        {DENOMINATIONS.map((denomination) => (
          <DenominationRow
            key={denomination.id}
            denomination={denomination}
            count={counts[denomination.id] ?? 0}
            onChange={(count) => onChange({ ...counts, [denomination.id]: count })}
          />
        ))}
      </Column>
    </Sheet>
  );
}
