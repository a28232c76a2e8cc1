import { useTranslation } from "react-i18next";
import Illustration from "../../../components/Illustration.js";
import ListRow from "../../../components/ListRow.js";
import { formatRupiah } from "../../../domain/money.js";
import { formatQuantity } from "../../../domain/quantity.js";

function describeTerms({ kind, priceIdr, bonusIdr, qty, unit, validDayCount }, t) {
  if (kind === "deposit") return t("packages.depositGiven", { depositIdr: priceIdr + bonusIdr });
  const validity = validDayCount
    ? t("packages.dayCount", { count: validDayCount })
    : t("prepaid.noExpiry");
  return `${formatQuantity(qty, unit)} · ${validity}`;
}

export default function PackageRow({ catalogPackage, onPress }) {
  const { t } = useTranslation();
  const { kind, name, priceIdr } = catalogPackage;

  return (
    <ListRow
      leading={<Illustration name={kind === "deposit" ? "wallet" : "package"} />}
      title={name}
      subtitle={describeTerms(catalogPackage, t)}
      value={formatRupiah(priceIdr)}
      onPress={onPress}
    />
  );
}
