import Column from "../../../components/Column.js";
import Text from "../../../components/Text.js";
import { formatRupiah } from "../../../domain/money.js";

/** A card's main amount under its label. */
export default function AmountFigure({ label, amountIdr, isInverse = false }) {
  return (
    <Column accessible>
      <Text variant="caption" tone={isInverse ? "inverse" : "secondary"}>
        {label}
      </Text>
      <Text
        variant="display"
        tone={isInverse ? "inverse" : "default"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatRupiah(amountIdr)}
      </Text>
    </Column>
  );
}
