import { sumBy } from "../collections.js";
import { formatInteger, formatRupiah } from "../money.js";
import { formatOrderLink } from "../orders/orderCode.js";
import { getUncoveredQty } from "../prepaid/packageUse.js";
import { createRemainingRows } from "../prepaid/receipts.js";
import { formatQuantity } from "../quantity.js";
import {
  createAmountRow,
  createDateRow,
  createFooterBlocks,
  createHeaderBlocks,
  createQrCode,
  createReceipt,
  createRow,
  createText,
  DIVIDER,
} from "./blocks.js";
import { createPaymentRows } from "./paymentLabels.js";

function createCodeBlocks(order, qrContent) {
  return [
    createQrCode(qrContent),
    createText(order.code, { variant: "title" }),
    order.status === "cancelled" && createText("DIBATALKAN", { variant: "title" }),
  ];
}

function createDetailBlocks(order, timeZone) {
  const { dueAt, rewashOf, pieceCount, fragrance, rackCode, note } = order;
  return [
    rewashOf && createRow("Cuci ulang", rewashOf.code),
    !order.isUnweighed && !order.isOpeningDebt && createDateRow("Estimasi", dueAt, timeZone),
    pieceCount && createRow("Jumlah potong", formatInteger(pieceCount)),
    fragrance && createRow("Parfum", fragrance),
    rackCode && createRow("Rak", rackCode),
    note && createText(`Catatan: ${note}`, { align: "left" }),
  ];
}

export function createLineDetailBlocks(line) {
  const { unit, qty, measuredQty, unitPriceIdr, subtotalIdr, packageUses } = line;
  const billedQty = getUncoveredQty(line);
  return [
    ...packageUses.map((use) =>
      createAmountRow(`${formatQuantity(use.qty, unit)} dari ${use.name}`, 0),
    ),
    billedQty > 0 &&
      createAmountRow(
        `${formatQuantity(billedQty, unit)} × ${formatRupiah(unitPriceIdr)}`,
        subtotalIdr,
      ),
    measuredQty < qty &&
      createText(`(${formatQuantity(measuredQty, unit)}, minimal ${formatQuantity(qty, unit)})`, {
        align: "left",
      }),
  ].filter(Boolean);
}

function createLineBlocks(line) {
  return [
    createText(line.name, { variant: "strong", align: "left" }),
    ...createLineDetailBlocks(line),
  ];
}

export function createTotalBlocks(order) {
  const { subtotalIdr, discountIdr, pointsRedeemed, redeemedValueIdr, rewardName } = order;
  const pointsText = `${formatInteger(pointsRedeemed)} poin`;
  const redemptionLabel = rewardName ? `${rewardName} (${pointsText})` : `Tukar ${pointsText}`;
  return [
    subtotalIdr !== order.totalIdr && createAmountRow("Subtotal", subtotalIdr),
    discountIdr > 0 && createAmountRow("Diskon", -discountIdr),
    pointsRedeemed > 0 && createAmountRow(redemptionLabel, -redeemedValueIdr),
    order.deliveryFeeIdr > 0 && createAmountRow("Ongkos antar jemput", order.deliveryFeeIdr),
    order.roundingIdr !== 0 && createAmountRow("Pembulatan", order.roundingIdr),
    createAmountRow("Total", order.totalIdr, { isTotal: true }),
  ].filter(Boolean);
}

function createPaymentBlocks({ paidIdr }, payments) {
  // Operators cannot read payments, and a cached list can be older than the order.
  if (sumBy(payments, (payment) => payment.amountIdr) !== paidIdr) {
    return [createAmountRow("Dibayar", paidIdr)];
  }
  return payments.flatMap(createPaymentRows);
}

function createBalanceRow({ status, balanceIdr, refundDueIdr }) {
  if (refundDueIdr > 0) {
    return createAmountRow("Perlu dikembalikan", refundDueIdr, { isTotal: true, tone: "danger" });
  }
  if (balanceIdr > 0) {
    return createAmountRow("Sisa tagihan", balanceIdr, { isTotal: true, tone: "warning" });
  }
  if (status === "cancelled") return null;
  return createRow("Pembayaran", "LUNAS", { isTotal: true, tone: "success" });
}

function createBillBlocks(order, payments) {
  if (order.isUnweighed) {
    return [
      createText("BELUM DITIMBANG", { variant: "strong" }),
      createText("Total dihitung setelah cucian ditimbang."),
    ];
  }
  return [
    order.isOpeningDebt && createAmountRow("Piutang lama", order.totalIdr),
    ...order.lines.flatMap(createLineBlocks),
    order.lines.length > 0 && DIVIDER,
    ...createTotalBlocks(order),
    ...createPaymentBlocks(order, payments),
    order.driverHeldIdr > 0 && createAmountRow("Dibayar ke kurir", order.driverHeldIdr),
    createBalanceRow(order),
  ];
}

/** `payments` and `customer` are undefined for a role that cannot read them. */
export function createOrderReceipt({
  business,
  branch,
  settings,
  order,
  payments = [],
  customer,
  receiptUrl,
}) {
  return createReceipt(`Nota ${order.code}`, [
    ...createHeaderBlocks({ business, branch, settings }),
    ...createCodeBlocks(order, receiptUrl),
    DIVIDER,
    createRow("Pelanggan", order.customerName),
    createRow("Kasir", order.timeline.received.staffName),
    createDateRow(order.isOpeningDebt ? "Dicatat" : "Diterima", order.createdAt, branch.timeZone),
    ...createDetailBlocks(order, branch.timeZone),
    DIVIDER,
    ...createBillBlocks(order, payments),
    ...createRemainingRows(order),
    order.pointsEarned > 0 && createRow("Poin didapat", `+${formatInteger(order.pointsEarned)}`),
    customer?.points && createRow("Saldo poin", formatInteger(customer.points)),
    ...createFooterBlocks(settings),
  ]);
}

/** Holds no amounts, because it stays on the bag while payments change. */
export function createBagLabel({ business, branch, order }) {
  return createReceipt(`Label ${order.code}`, [
    createText(`${business.name} · ${branch.name}`),
    ...createCodeBlocks(order, formatOrderLink(order.id)),
    createText(order.customerName, { variant: "title" }),
    order.delivery && createText("ANTAR JEMPUT", { variant: "strong" }),
    DIVIDER,
    ...order.lines.map((line) => createRow(line.name, formatQuantity(line.measuredQty, line.unit))),
    ...createDetailBlocks(order, branch.timeZone),
  ]);
}
