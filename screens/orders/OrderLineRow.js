import { useTranslation } from "react-i18next";
import Illustration from "../../components/Illustration.js";
import ListRow from "../../components/ListRow.js";
import { formatRupiah } from "../../domain/money.js";
import { formatQuantity } from "../../domain/quantity.js";
import { formatLinePrice } from "../../utils/orderDisplay.js";

export default function OrderLineRow({ line }) {
  const { t } = useTranslation();
  const { name, unit, qty, measuredQty, subtotalIdr } = line;
  const details = [
    formatLinePrice(t, line),
    qty > measuredQty &&
      t("orders.lines.measured", { quantity: formatQuantity(measuredQty, unit) }),
  ];

  return (
    <ListRow
      leading={<Illustration name={line.illustration} />}
      title={name}
      subtitle={details.filter(Boolean).join(" · ")}
      value={formatRupiah(subtotalIdr)}
    />
  );
}
