import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import StatusBadge from "../../components/StatusBadge.js";
import { formatRupiah } from "../../domain/money.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { getCategoryIcon } from "./expenseDisplay.js";

/** `details` are the parts of the subtitle. Falsy entries are skipped. */
export default function ExpenseRow({
  expense: { id, category, amountIdr, note, voided },
  details,
}) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon={getCategoryIcon(category)} tone={voided ? "neutral" : "warning"} />}
      title={note || getCategoryName(category)}
      subtitle={details.filter(Boolean).join(" · ")}
      value={formatRupiah(voided ? amountIdr : -amountIdr)}
      valueTone={voided ? "secondary" : "default"}
      trailing={voided && <StatusBadge label={t("expenses.voided")} />}
      onPress={() => navigation.navigate("ExpenseDetail", { expenseId: id })}
    />
  );
}
