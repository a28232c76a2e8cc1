import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import ProductThumbnail from "./ProductThumbnail.js";

export default function PurchaseRow({ purchase: { title, photoPath, qty, unitPriceIdr }, badge }) {
  return (
    <Row gap={10} style={styles.row}>
      <ProductThumbnail photoPath={photoPath} />
      <Column fill gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        <Row wrap gap={2} justify="space-between">
          <Text variant="caption" tone="secondary">
            {`${formatInteger(qty)} × ${formatRupiah(unitPriceIdr)}`}
          </Text>
          <Text variant="bodyStrong">{formatRupiah(qty * unitPriceIdr)}</Text>
        </Row>
        {badge && <Row>{badge}</Row>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
});
