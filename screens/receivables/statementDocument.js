// A statement is for the customer, so it is in Indonesian.
import { formatDate } from "../../domain/dateFormat.js";
import { html } from "../../domain/html.js";
import { formatRupiah } from "../../domain/money.js";
import { formatLineSummary } from "../../domain/orders/lineSummary.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { MAX_UNPAID_ORDER_COUNT, sumBalances } from "../../domain/receivables/receivables.js";
import { createA4Document, renderFigures, renderTable } from "../../utils/a4Document.js";

function formatDay(date, { timeZone }) {
  return formatDate(date, "date", { timeZone, language: "id" });
}

function createOrderRow(order, branch) {
  const { code, createdAt, lines, totalIdr, paidIdr, driverHeldIdr, writtenOffIdr, balanceIdr } =
    order;
  const summary = order.isOpeningDebt ? "Piutang lama" : formatLineSummary(lines);
  const writeOffText = writtenOffIdr > 0 && ` (dibebaskan ${formatRupiah(writtenOffIdr)})`;
  return [
    html`<strong>${code}</strong> · ${formatDay(createdAt, branch)}<br />${summary}${writeOffText}`,
    ...[totalIdr, paidIdr + driverHeldIdr, balanceIdr].map(formatRupiah),
  ];
}

/** An order is paid in the branch that holds it, so each branch has its own table. */
function renderBranch(branch, unpaidOrders) {
  const orders = unpaidOrders.filter(({ branchId }) => branchId === branch.id);
  const contact = [branch.address, branch.phone && formatPhoneNumber(branch.phone)];
  return renderTable({
    title: [`Cabang ${branch.name}`, ...contact].filter(Boolean).join(" · "),
    headers: ["Pesanan", "Total", "Dibayar", "Sisa"],
    rows: orders.map((order) => createOrderRow(order, branch)),
  });
}

/** Returns `{ title, html, width, height }` for `sharePdf`. `orders` are `customer`'s unpaid ones. */
export function createStatementDocument({ business, branches, customer, orders, now }) {
  const issuingBranch = branches.find(({ id }) => id === orders[0].branchId);
  const figures = renderFigures([
    { label: "Pelanggan", value: customer.name },
    { label: "Pesanan belum lunas", value: orders.length },
    { label: "Total tagihan", value: formatRupiah(sumBalances(orders)) },
  ]);
  const truncationNote =
    orders.length === MAX_UNPAID_ORDER_COUNT &&
    html`<p>
      Rincian ini hanya memuat ${orders.length} pesanan terlama. Seluruh tagihan:
      ${formatRupiah(customer.balanceIdr)}.
    </p>`;
  return {
    title: `Tagihan ${customer.name}`,
    ...createA4Document({
      heading: business.name,
      subheading: `Rincian tagihan per ${formatDay(now, issuingBranch)}`,
      body: [figures, truncationNote, branches.map((branch) => renderBranch(branch, orders))],
    }),
  };
}
