import { useTranslation } from "react-i18next";
import DetailRow from "../../../components/DetailRow.js";
import { formatRupiah } from "../../../domain/money.js";
import { hasDeposit } from "../../../domain/prepaid/orderChanges.js";
import { formatQuantity } from "../../../domain/quantity.js";

/** The customer's balances after `order`. */
export default function RemainingRows({ order: { prepaid } }) {
  const { t } = useTranslation();
  if (!prepaid) return null;

  return (
    <>
      {prepaid.packages.map(({ id, name, remainingQty, unit }) => (
        <DetailRow
          key={id}
          label={t("prepaid.remainingPackage", { name })}
          value={formatQuantity(remainingQty, unit)}
        />
      ))}
      {hasDeposit(prepaid) && (
        <DetailRow
          label={t("prepaid.remainingDeposit")}
          value={formatRupiah(prepaid.remainingDepositIdr)}
        />
      )}
    </>
  );
}
