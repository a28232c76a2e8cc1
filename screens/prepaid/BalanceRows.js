import { useTranslation } from "react-i18next";
import DetailRow from "../../components/DetailRow.js";
import { formatRupiah } from "../../domain/money.js";
import { formatQuantity } from "../../domain/quantity.js";

/** A null `depositIdr` has no row. */
export default function BalanceRows({ packages, depositIdr }) {
  const { t } = useTranslation();

  return (
    <>
      {packages.map(({ id, name, remainingQty, unit }) => (
        <DetailRow
          key={id}
          label={t("prepaid.remainingPackage", { name })}
          value={formatQuantity(remainingQty, unit)}
        />
      ))}
      {depositIdr !== null && (
        <DetailRow label={t("prepaid.remainingDeposit")} value={formatRupiah(depositIdr)} />
      )}
    </>
  );
}
