import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import FormField from "../../components/FormField.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { useSession } from "../../hooks/useSession.js";
import BranchSelectField from "../staff/BranchSelectField.js";

export default function ExpenseSourceFields({ form, ownSession }) {
  const { t } = useTranslation();
  const { staff, branches } = useSession();
  const [branchId, isFromCashSession] = useWatch({
    control: form.control,
    name: ["branchId", "isFromCashSession"],
  });
  const sourceOptions = [
    { value: true, label: t("expenses.sources.cashSession"), icon: "calculator-outline" },
    { value: false, label: t("expenses.sources.external"), icon: "card-outline" },
  ];

  function getSourceHint() {
    if (!isFromCashSession) return t("expenses.externalHint");
    if (ownSession?.branchId !== branchId) return t("expenses.noSessionHint");
    return t("cashSession.cashBalanceHint", { amountIdr: calculateExpectedCash(ownSession) });
  }

  return (
    <>
      <FormField
        form={form}
        name="isFromCashSession"
        as={ChipGroup}
        layout="fill"
        label={t("expenses.source")}
        hint={getSourceHint()}
        options={sourceOptions}
      />
      {staff.role === "owner" && branches.length > 1 && (
        <FormField form={form} name="branchId" as={BranchSelectField} />
      )}
    </>
  );
}
