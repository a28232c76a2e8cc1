import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import RupiahField from "../../components/RupiahField.js";
import { receiveStock } from "../../data/equipment/stock.js";
import { createStockReceivingSchema } from "../../domain/equipment/stock.js";
import { formatStockQuantity } from "../../domain/equipment/stockQuantity.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";
import { useRecoverableMutation } from "../../hooks/saves/useRecoverableMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useHasRole } from "../../hooks/useSession.js";
import ExpenseSourceControl from "../expenses/ExpenseSourceControl.js";
import { useRequiredCashSession } from "../payments/useRequiredCashSession.js";
import StockQuantityFields from "./StockQuantityFields.js";

/** `onSaved` receives the result of receiveStock. */
export default function ReceiveStockSheet({
  item,
  initialValues,
  purchaseId = null,
  onClose,
  onSaved = onClose,
}) {
  const { t } = useTranslation();
  const { id: itemId, branchId, name, unit } = item;
  const canBookExpense = useHasRole(CASHIER_ROLES);
  const { data: ownSession } = useOwnCashSession();
  const cashSession = useRequiredCashSession(branchId);
  // A marketplace purchase was paid through the gateway.
  const [sourceChoice, setSourceChoice] = useState(purchaseId ? false : null);
  const isFromCashSession = sourceChoice ?? ownSession?.branchId === branchId;
  const form = useSchemaForm(createStockReceivingSchema(unit), {
    qty: "",
    costIdr: "",
    note: "",
    ...initialValues,
  });
  const hasCost = Boolean(useWatch({ control: form.control, name: "costIdr" }));
  const mutation = useRecoverableMutation(receiveStock, {
    describeInput: ({ qty, costIdr }) => ({
      subject: `${name} ${formatStockQuantity(qty, unit)}`,
      amountIdr: costIdr || null,
    }),
    successMessage: t("stock.changed"),
    onSuccess: (result) => onSaved(result),
  });

  function saveReceiving(values) {
    const runWithSession = (sessionId) =>
      mutation.run({ itemId, ...values, sessionId, purchaseId });
    if (values.costIdr > 0 && isFromCashSession) cashSession.runInSession(runWithSession);
    else runWithSession(null);
  }

  return (
    <FormSheet
      title={t("stock.changeTitles.receive")}
      form={form}
      mutation={mutation}
      submitLabel={hasCost ? t("stock.saveWithCost") : t("stock.saveChange")}
      onSubmit={saveReceiving}
      onClose={onClose}
    >
      <StockQuantityFields form={form} item={item} kind="receive" />
      {canBookExpense && (
        <FormField
          form={form}
          name="costIdr"
          as={RupiahField}
          label={t("stock.cost")}
          hint={t("stock.costHint")}
        />
      )}
      {hasCost && (
        <ExpenseSourceControl
          branchId={branchId}
          ownSession={ownSession}
          value={isFromCashSession}
          onChange={setSourceChoice}
        />
      )}
      <FormField form={form} name="note" label={t("stock.optionalNote")} />
      {cashSession.prompt}
    </FormSheet>
  );
}
