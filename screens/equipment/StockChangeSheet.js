import ReceiveStockSheet from "./ReceiveStockSheet.js";
import StockAdjustmentSheet from "./StockAdjustmentSheet.js";

/** `kind` is "receive", "use" or "correct". */
export default function StockChangeSheet({ kind, ...sheetProps }) {
  if (kind === "receive") return <ReceiveStockSheet {...sheetProps} />;
  return <StockAdjustmentSheet kind={kind} {...sheetProps} />;
}
