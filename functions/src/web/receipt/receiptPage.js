import { formatPeriod } from "../../../../domain/dateFormat.js";
import { html } from "../../../../domain/html.js";
import { createMapUrl } from "../../../../domain/mapLinks.js";
import { formatInteger, formatRupiah } from "../../../../domain/money.js";
import { listProgressSteps } from "../../../../domain/orders/orderProgress.js";
import { formatPhoneNumber } from "../../../../domain/phoneNumber.js";
import { getBalances, listValidPackages } from "../../../../domain/prepaid/balances.js";
import { formatQuantity } from "../../../../domain/quantity.js";
import { LEGAL_PAGE_PATHS } from "../../../../domain/web/links.js";
import { describeReceiptStatus, formatReceiptTime } from "../../../../domain/web/receiptStatus.js";
import { renderHero, renderItem } from "../components.js";
import { renderIcon } from "../graphics.js";
import { renderPage } from "../page.js";
import { renderBillCard } from "./billCard.js";
import { renderQrisCard } from "./qris.js";

const STEP_ICONS = {
  received: "basket",
  washing: "drop",
  ironing: "shirt",
  ready: "bag",
  delivered: "check",
};

function renderProgress({ order, dropoff }) {
  if (order.status === "cancelled" || order.isOpeningDebt) return null;
  const labels = {
    received: order.isUnweighed ? "Dipesan" : "Diterima",
    washing: "Cuci",
    ironing: "Setrika",
    ready: "Siap",
    // Only a finished drop-off has a work credit.
    delivered: dropoff || order.workCredits.dropoff ? "Sampai" : "Diambil",
  };
  const steps = listProgressSteps(order).map(
    ({ status, isReached, isCurrent }) =>
      html`<li class="${isReached && "reached"}" aria-current="${isCurrent ? "step" : "false"}">
        ${renderIcon(STEP_ICONS[status])}${labels[status]}
      </li>`,
  );
  return html`<ol class="card steps" aria-label="Tahap pesanan">
    ${steps}
  </ol>`;
}

function renderBalancesCard({ order, customer }, now) {
  const { depositIdr } = getBalances(customer);
  const items = [
    ...listValidPackages(customer, now).map(({ name, remainingQty, unit, validThrough }) => ({
      illustration: "package",
      title: "Sisa paket",
      details: [name, validThrough && `Berlaku sampai ${formatPeriod(validThrough, "date", "id")}`],
      value: formatQuantity(remainingQty, unit),
    })),
    depositIdr > 0 && {
      illustration: "wallet",
      title: "Sisa deposit",
      details: [],
      value: formatRupiah(depositIdr),
    },
    customer.points > 0 && {
      illustration: "gift",
      title: "Saldo poin",
      details: [order.pointsEarned > 0 && `+${formatInteger(order.pointsEarned)} dari pesanan ini`],
      value: formatInteger(customer.points),
    },
  ].filter(Boolean);
  return (
    items.length > 0 &&
    html`<section class="card" aria-label="Saldo Anda">${items.map(renderItem)}</section>`
  );
}

function renderActions({ order, branch }) {
  const { phone, lat, address } = branch;
  const greeting = encodeURIComponent(`Halo, saya ingin bertanya tentang nota ${order.code}.`);
  const links = [
    (lat !== null || address) &&
      html`<a class="button outline" href="${createMapUrl(branch)}">${renderIcon("pin")}Lokasi</a>`,
    phone &&
      html`<a class="button" href="https://wa.me/${phone.slice(1)}?text=${greeting}"
        >${renderIcon("chat")}Chat outlet</a
      >`,
  ].filter(Boolean);
  return links.length > 0 && html`<nav class="actions">${links}</nav>`;
}

/** `records` is the result of readReceiptRecords. */
export async function renderReceiptPage(records, { baseUrl, receiptUrl, now }) {
  const { order, business, branch } = records;
  const outletName = `${business.name} ${branch.name}`;
  const { subject, phrase, detail, illustration } = describeReceiptStatus(records, now);
  const hero = renderHero({
    caption: html`${outletName} · <b class="value">${order.code}</b>`,
    title: html`${subject} <br />${phrase}`,
    detail,
    illustration,
    isMuted: order.status === "cancelled",
  });
  const contact = renderItem({
    illustration: "store",
    title: outletName,
    details: [branch.address, branch.phone && formatPhoneNumber(branch.phone)],
  });
  const cards = [
    renderProgress(records),
    renderBillCard(records),
    await renderQrisCard(records, receiptUrl),
    renderBalancesCard(records, now),
  ];
  const body = html`<main>
      ${hero}${cards}
      <section class="card" aria-label="Outlet">${contact}</section>
      <footer class="caption">
        <p>Nota dibuat ${formatReceiptTime(order.createdAt, branch)}</p>
        <a class="link" href="${baseUrl + LEGAL_PAGE_PATHS.privacy.id}">Kebijakan privasi Lipat</a>
      </footer>
    </main>
    ${renderActions(records)}`;
  return renderPage({ title: `Nota ${order.code} · ${business.name}`, body });
}
