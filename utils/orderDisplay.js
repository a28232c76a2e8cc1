import { formatRupiah } from "../domain/money.js";
import { formatQuantity } from "../domain/quantity.js";

export const STATUS_STYLES = {
  received: { tone: "neutral", icon: "basket" },
  washing: { tone: "aqua", icon: "water" },
  washed: { tone: "aqua", icon: "sparkles" },
  ironing: { tone: "violet", icon: "shirt" },
  ironed: { tone: "violet", icon: "layers" },
  ready: { tone: "success", icon: "bag-check" },
  delivered: { tone: "neutral", icon: "checkmark-done" },
  cancelled: { tone: "danger", icon: "close-circle" },
};

/** Returns `Kiloan 3,5 kg, Jas 2 pcs`. */
export function formatLineSummary(lines) {
  return lines
    .map(({ name, measuredQty, unit }) => `${name} ${formatQuantity(measuredQty, unit)}`)
    .join(", ");
}

/** Returns `3,5 kg × Rp7.000`, with the billed quantity. */
export function formatLinePrice({ qty, unit, unitPriceIdr }) {
  return `${formatQuantity(qty, unit)} × ${formatRupiah(unitPriceIdr)}`;
}
