import { useTranslation } from "react-i18next";
import SegmentedControl from "../../components/SegmentedControl.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";

/** `value` is true for an expense that is paid from the user's session. `hint` replaces the default. */
export default function ExpenseSourceControl({ branchId, ownSession, value, onChange, hint }) {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t("expenses.sources.cashSession") },
    { value: false, label: t("expenses.sources.external") },
  ];

  function getDefaultHint() {
    if (!value) return t("expenses.externalHint");
    if (ownSession?.branchId !== branchId) return t("expenses.noSessionHint");
    return t("cashSession.cashBalanceHint", { amountIdr: calculateExpectedCash(ownSession) });
  }

  return (
    <SegmentedControl
      label={t("expenses.source")}
      hint={hint ?? getDefaultHint()}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
