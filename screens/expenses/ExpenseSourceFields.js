import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import BranchSelectField from "../staff/BranchSelectField.js";
import ExpenseDateField from "./ExpenseDateField.js";
import ExpenseSourceControl from "./ExpenseSourceControl.js";

export default function ExpenseSourceFields({ form, ownSession }) {
  const { t } = useTranslation();
  const { branches, getBranch } = useSession();
  const isOwner = useHasRole(OWNER_ROLES);
  const [branchId, isFromCashSession, category] = useWatch({
    control: form.control,
    name: ["branchId", "isFromCashSession", "category"],
  });
  const salaryHint = isFromCashSession
    ? t("expenses.visibleSalaryHint")
    : t("expenses.privateHint");

  return (
    <>
      <FormField
        form={form}
        name="isFromCashSession"
        as={ExpenseSourceControl}
        branchId={branchId}
        ownSession={ownSession}
        hint={isOwner && category === "salary" ? salaryHint : undefined}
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
