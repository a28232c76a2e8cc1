import { formatQuantity } from "../quantity.js";

/** Returns `Kiloan 3,5 kg, Jas 2 pcs`. */
export function formatLineSummary(lines) {
  return lines
    .map(({ name, measuredQty, unit }) => `${name} ${formatQuantity(measuredQty, unit)}`)
    .join(", ");
}
