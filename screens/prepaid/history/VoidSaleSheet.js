import { useTranslation } from "react-i18next";
import ReasonSheet from "../../../components/ReasonSheet.js";
import { voidPrepaidSale } from "../../../data/prepaid/commands.js";
import { usePrepaidMutation } from "../../../hooks/prepaid/usePrepaidMutation.js";

export default function VoidSaleSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const { id: entryId, kind, code, amountIdr, depositDeltaIdr, packageName } = entry;
  const customer = { id: entry.customerId, name: entry.customerName };
  const mutation = usePrepaidMutation(voidPrepaidSale, customer, {
    getAmount: () => amountIdr,
    successMessage: t("prepaid.void.done", { code }),
    onSuccess: onClose,
  });

  return (
    <ReasonSheet
      title={t("prepaid.void.title", { code })}
      message={t(`prepaid.void.messages.${kind}`, {
        name: customer.name,
        packageName,
        amountIdr,
        depositDeltaIdr,
      })}
      confirmLabel={t("prepaid.void.action")}
      mutation={mutation}
      onConfirm={(reason) => mutation.run({ entryId, reason })}
      onClose={onClose}
    />
  );
}
