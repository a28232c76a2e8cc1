import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import CardActions from "../../components/CardActions.js";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { removePayAdjustment } from "../../data/wages/commands.js";
import { formatRupiah } from "../../domain/money.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";
import AdjustmentSheet from "./AdjustmentSheet.js";
import PayslipTotals from "./PayslipTotals.js";

/** A draft's totals, in which an owner adds and removes bonuses and deductions. */
export default function EditableTotals({ draft, onChanged }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatEntry } = useWageFormatters();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedEntry, setSelectedEntry] = useState(null);
  const removal = useMutation(removePayAdjustment, { onSuccess: closeSheets });

  // Also after an error, because the save may have committed.
  function closeSheets() {
    setIsAdding(false);
    setSelectedEntry(null);
    onChanged();
  }

  function selectEntry(entry) {
    if (entry.kind === "advance") {
      navigation.navigate("ExpenseDetail", { expenseId: entry.id });
    } else {
      removal.reset();
      setSelectedEntry(entry);
    }
  }

  return (
    <>
      <PayslipTotals payslip={draft} onSelectEntry={selectEntry}>
        <CardActions
          actions={[{ label: t("wages.adjustment.open"), onPress: () => setIsAdding(true) }]}
        />
      </PayslipTotals>
      {isAdding && <AdjustmentSheet draft={draft} onClose={closeSheets} />}
      {selectedEntry && (
        <ConfirmSheet
          isDestructive
          title={t("wages.adjustment.removeTitle")}
          message={`${formatEntry(selectedEntry)} · ${formatRupiah(selectedEntry.amountIdr)}`}
          confirmLabel={t("common.delete")}
          mutation={removal}
          onConfirm={() => removal.run({ staffId: draft.staffId, entryId: selectedEntry.id })}
          onClose={closeSheets}
        />
      )}
    </>
  );
}
