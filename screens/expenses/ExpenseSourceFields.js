import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import BranchSelectField from "../staff/BranchSelectField.js";
import ExpenseDateField from "./ExpenseDateField.js";

export default function ExpenseSourceFields({ form, ownSession }) {
  const { t } = useTranslation();
  const { branches, getBranch } = useSession();
  const isOwner = useHasRole(OWNER_ROLES);
  const [branchId, isFromCashSession, category] = useWatch({
    control: form.control,
    name: ["branchId", "isFromCashSession", "category"],
  });
  const sourceOptions = [
    { value: true, label: t("expenses.sources.cashSession") },
    { value: false, label: t("expenses.sources.external") },
  ];

  function getSourceHint() {
    if (isOwner && category === "salary") {
      return isFromCashSession ? t("expenses.visibleSalaryHint") : t("expenses.privateHint");
    }
    if (!isFromCashSession) return t("expenses.externalHint");
    if (ownSession?.branchId !== branchId) return t("expenses.noSessionHint");
    return t("cashSession.cashBalanceHint", { amountIdr: calculateExpectedCash(ownSession) });
  }

  return (
    <>
      <FormField
        form={form}
        name="isFromCashSession"
        as={SegmentedControl}
        label={t("expenses.source")}
        hint={getSourceHint()}
        options={sourceOptions}
      />
      {isOwner && !isFromCashSession && (
        <FormField
          form={form}
          name="earlierDate"
          as={ExpenseDateField}
          timeZone={getBranch(branchId).timeZone}
        />
      )}
      {isOwner && branches.length > 1 && (
        <FormField form={form} name="branchId" as={BranchSelectField} />
      )}
    </>
  );
}
