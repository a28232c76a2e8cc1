import { groupBy, sumBy } from "../domain/collections.js";
import { formatRupiah } from "../domain/money.js";
import { formatLineSummary } from "../domain/orders/lineSummary.js";
import { getNextStatus, ORDER_STATUSES } from "../domain/orders/orderStatus.js";
import { getCoveredQty, getUncoveredQty } from "../domain/prepaid/packageUse.js";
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

/** Like formatLineSummary, and names an opening debt, which has no lines. */
export function formatOrderSummary(t, { isOpeningDebt, lines }) {
  return isOpeningDebt ? t("imports.openingDebt.title") : formatLineSummary(lines);
}

/** Returns `3,5 kg × Rp7.000`, with the billed quantity, after what a package covers. */
export function formatLinePrice(t, line) {
  const { unit, unitPriceIdr } = line;
  const coveredQty = getCoveredQty(line);
  const billedQty = getUncoveredQty(line);
  return [
    coveredQty > 0 && t("prepaid.order.covered", { quantity: formatQuantity(coveredQty, unit) }),
    billedQty > 0 && `${formatQuantity(billedQty, unit)} × ${formatRupiah(unitPriceIdr)}`,
  ]
    .filter(Boolean)
    .join(" + ");
}

/** Returns `6,5 kg + 2 pcs`: the measured quantity in each unit. */
export function formatTotalQuantity(lines) {
  return [...groupBy(lines, (line) => line.unit)]
    .map(([unit, unitLines]) =>
      formatQuantity(
        sumBy(unitLines, (line) => line.measuredQty),
        unit,
      ),
    )
    .join(" + ");
}

/** Returns `{ tone, label }`, or null for a cancelled order with nothing to refund. */
export function describePaymentState(t, order) {
  const { status, isUnweighed, balanceIdr, refundDueIdr, driverHeldIdr, writtenOffIdr } = order;
  if (refundDueIdr > 0) {
    return { tone: "warning", label: t("orders.badges.refundDue", { refundDueIdr }) };
  }
  if (status === "cancelled") return null;
  if (isUnweighed) return { tone: "violet", label: t("weighing.pending") };
  if (balanceIdr > 0) return { tone: "warning", label: t("orders.badges.balance", { balanceIdr }) };
  if (driverHeldIdr > 0) return { tone: "aqua", label: t("driverCash.title") };
  if (order.rewashOf && order.totalIdr === 0)
    return { tone: "aqua", label: t("complaints.rewash.badge") };
  if (writtenOffIdr > 0) return { tone: "neutral", label: t("orderDetail.writtenOff") };
  return { tone: "success", label: t("orders.badges.paid") };
}

/** Names the next step of `orders`, when all of them have the same one. */
export function getAdvanceLabel(t, orders) {
  const nextStatuses = [...new Set(orders.map(getNextStatus))];
  return nextStatuses.length === 1
    ? t(`orders.advanceTo.${nextStatuses[0]}`)
    : t("orderList.selection.advance");
}

export function getFilterLabel(t, filter) {
  return ORDER_STATUSES.includes(filter)
    ? t(`orderStatuses.${filter}`)
    : t(`orderList.filters.${filter}`);
}

/** A name that already contains the word, such as "Tanpa parfum", needs no label. */
export function formatFragrance(t, name) {
  return /parfum|fragrance/i.test(name) ? name : `${t("orders.notes.fragrance")}: ${name}`;
}
