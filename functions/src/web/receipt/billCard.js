import { sumBy } from "../../../../domain/collections.js";
import { formatDate } from "../../../../domain/dateFormat.js";
import { html } from "../../../../domain/html.js";
import { formatInteger, formatRupiah } from "../../../../domain/money.js";
import {
  createLineDetailBlocks,
  createTotalBlocks,
} from "../../../../domain/receipts/orderReceipt.js";
import { formatPaymentLabel } from "../../../../domain/receipts/paymentLabels.js";
import { renderItem } from "../components.js";
import { renderIcon } from "../graphics.js";

// An illustration adds up to 800 bytes to each line, and a page has a budget of 30,000.
const MAX_ILLUSTRATED_LINE_COUNT = 8;

function renderLine(line, isIllustrated) {
  return renderItem({
    illustration: isIllustrated && line.illustration,
    title: line.name,
    details: createLineDetailBlocks(line).map(({ label, text }) => label ?? text),
    value: formatRupiah(line.subtotalIdr),
  });
}

function renderLaundryDetails({ rewashOf, pieceCount, fragrance }) {
  const details = [
    rewashOf && `Cuci ulang ${rewashOf.code}`,
    pieceCount && `${formatInteger(pieceCount)} potong`,
    fragrance && `Parfum: ${fragrance}`,
  ].filter(Boolean);
  return details.length > 0 && html`<p class="caption">${details.join(" · ")}</p>`;
}

function renderRow({ label, value }) {
  return html`<p class="row"><span class="label">${label}</span><b class="value">${value}</b></p>`;
}

function renderNonZeroAmount(label, amountIdr) {
  return amountIdr !== 0 && renderRow({ label, value: formatRupiah(amountIdr) });
}

/** The total of a single line without adjustments would only repeat that line. */
function renderTotals(order) {
  if (order.isOpeningDebt) return renderNonZeroAmount("Piutang lama", order.totalIdr);
  const rows = createTotalBlocks(order);
  return (rows.length > 1 || order.lines.length !== 1) && rows.map(renderRow);
}

function renderPaymentRow(label, amountIdr) {
  return html`<p class="row caption">
    <span>${label}</span><span class="value">${formatRupiah(amountIdr)}</span>
  </p>`;
}

function renderPayments({ order, payments, mayHaveMorePayments, branch: { timeZone } }) {
  const unlistedIdr = order.paidIdr - sumBy(payments, ({ amountIdr }) => amountIdr);
  // The payments are read after the order, and can be newer.
  if (unlistedIdr !== 0 && !mayHaveMorePayments) return null;
  const rows = payments.map((payment) => {
    const time = formatDate(payment.createdAt, "dayMonthTime", { timeZone, language: "id" });
    return renderPaymentRow(`${formatPaymentLabel(payment)} · ${time}`, payment.amountIdr);
  });
  return [rows, unlistedIdr !== 0 && renderPaymentRow("Transaksi lainnya", unlistedIdr)];
}

function describeBalance({ status, balanceIdr, refundDueIdr, writtenOffIdr }) {
  if (refundDueIdr > 0)
    return { tone: "primary", label: "Akan dikembalikan", amountIdr: refundDueIdr };
  if (balanceIdr > 0) return { tone: "warning", label: "Sisa tagihan", amountIdr: balanceIdr };
  if (status === "cancelled" || writtenOffIdr > 0)
    return { tone: "neutral", label: "Tidak ada tagihan" };
  return { tone: "success", label: "Lunas" };
}

function renderBalance(order) {
  const { tone, label, amountIdr } = describeBalance(order);
  return html`<p class="banner ${tone}">
    ${renderIcon(amountIdr ? "wallet" : "check")}<b>${label}</b>
    ${amountIdr && html`<b class="value">${formatRupiah(amountIdr)}</b>`}
  </p>`;
}

function renderUnweighedBill(order) {
  if (order.status === "cancelled") return renderBalance(order);
  return renderItem({
    illustration: "basket",
    title: "Belum ada tagihan",
    details: ["Rincian dan totalnya muncul di sini setelah cucian ditimbang di outlet."],
  });
}

function renderBill(records) {
  const { order } = records;
  const isIllustrated = order.lines.length <= MAX_ILLUSTRATED_LINE_COUNT;
  return [
    order.lines.map((line) => renderLine(line, isIllustrated)),
    renderLaundryDetails(order),
    order.lines.length > 0 && html`<hr />`,
    renderTotals(order),
    renderNonZeroAmount("Sudah dibayar", order.paidIdr),
    renderPayments(records),
    renderNonZeroAmount("Dibayar ke kurir", order.driverHeldIdr),
    renderNonZeroAmount("Tidak ditagihkan", order.writtenOffIdr),
    renderBalance(order),
  ];
}

export function renderBillCard(records) {
  const { order } = records;
  return html`<section class="card" aria-label="Rincian tagihan">
    ${order.isUnweighed ? renderUnweighedBill(order) : renderBill(records)}
  </section>`;
}
