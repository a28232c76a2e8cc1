import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Field from "../../../components/Field.js";
import FormField from "../../../components/FormField.js";
import { sumBy } from "../../../domain/collections.js";
import { getBillBalance } from "../../../domain/community/bill.js";
import { rupiahSchema } from "../../../domain/fieldSchemas.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { toggleItem } from "../../../utils/toggleItem.js";
import AllocationList from "./AllocationList.js";

const ADVANCE_MONTH_COUNTS = [3, 6, 12];

/** Returns the balance of the chosen bills, or of all `openBills` when none is chosen. */
function sumChosenBalances(openBills, billIds) {
  const chosenBills = openBills.filter((bill) => billIds.includes(bill.id));
  return sumBy(chosenBills.length > 0 ? chosenBills : openBills, getBillBalance);
}

/** Returns the form's initial `amountIdr` and `billIds`, with the optional `billId` chosen. */
export function getAllocationDefaults(openBills, billId) {
  const billIds = billId ? [billId] : [];
  return { amountIdr: sumChosenBalances(openBills, billIds) || "", billIds };
}

/** The `amountIdr` and `billIds` fields of `form`, with `children` between them. */
export default function AllocationFields({ form, openBills, amountLabel, children }) {
  const { t } = useTranslation();
  const { duesPlan } = useCommunity().community;
  const [amountText, billIds] = useWatch({ control: form.control, name: ["amountIdr", "billIds"] });
  const amountIdr = rupiahSchema.safeParse(amountText).data ?? 0;
  const presets = duesPlan
    ? ADVANCE_MONTH_COUNTS.map((count) => ({
        amountIdr: count * duesPlan.amountIdr,
        label: t("community.payments.months", { count }),
      }))
    : [];

  function toggleBill(billId) {
    const nextBillIds = toggleItem(billIds, billId);
    form.setValue("billIds", nextBillIds, { shouldDirty: true });
    // The amount follows the chosen bills until the user enters a different one.
    if (amountIdr === sumChosenBalances(openBills, billIds)) {
      form.setValue("amountIdr", sumChosenBalances(openBills, nextBillIds));
    }
  }

  return (
    <>
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={amountLabel}
        presets={presets}
      />
      {children}
      <Field
        label={t("community.payments.allocation")}
        hint={openBills.length > 1 && t("community.payments.allocationHint")}
      >
        <AllocationList
          amountIdr={amountIdr}
          openBills={openBills}
          chosenBillIds={billIds}
          onToggle={openBills.length > 1 ? toggleBill : undefined}
        />
      </Field>
    </>
  );
}
