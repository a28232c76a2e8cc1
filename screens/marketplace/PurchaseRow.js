import ListRow from "../../components/ListRow.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import ProductThumbnail from "./ProductThumbnail.js";

export default function PurchaseRow({ purchase: { title, photoPath, qty, unitPriceIdr }, badge }) {
  return (
    <ListRow
      leading={<ProductThumbnail photoPath={photoPath} />}
      title={title}
      subtitle={`${formatInteger(qty)} × ${formatRupiah(unitPriceIdr)}`}
      value={formatRupiah(qty * unitPriceIdr)}
      trailing={badge}
    />
  );
}
