import { formatDate } from "../dateFormat.js";
import { html, trustMarkup } from "../html.js";
import { formatRupiah } from "../money.js";
import { PAYMENT_METHOD_LABELS } from "../receipts/paymentLabels.js";
import { spellRupiah } from "./amountInWords.js";
import { formatBillTitle } from "./bill.js";
import { formatMemberNumber } from "./memberAccount.js";

const A5_PAGE_POINTS = { width: 420, height: 595 };
const STYLE_ELEMENT = trustMarkup(`<style>
  body { margin: 32px; font: 13px/1.5 sans-serif; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 24px; border-bottom: 2px solid; }
  h1, h2 { margin: 0; font-size: 18px; }
  p { margin: 0 0 12px; }
  table { width: 100%; margin: 16px 0; border-collapse: collapse; }
  th, td { padding: 5px 0; text-align: left; vertical-align: top; }
  th { width: 120px; font-weight: normal; }
  .lines td { border-bottom: 1px dotted; }
  .lines .total td { border-bottom: 0; font-size: 18px; font-weight: bold; }
  .right { text-align: right; white-space: nowrap; }
  .void { margin-top: 16px; padding: 8px; border: 2px solid; font-weight: bold; }
  footer { margin-top: 24px; text-align: right; }
</style>`);

export function formatReceiptNumber(receiptNumber) {
  return String(receiptNumber).padStart(4, "0");
}

function renderLines(payment) {
  const lines = [
    ...payment.allocations.map((allocation) => [formatBillTitle(allocation), allocation.amountIdr]),
    ["Saldo untuk tagihan berikutnya", payment.creditIdr],
    ["Dikembalikan", payment.refundedIdr],
  ];
  return lines
    .filter(([, amountIdr]) => amountIdr > 0)
    .map(
      ([label, amountIdr]) =>
        html`<tr>
          <td>${label}</td>
          <td class="right">${formatRupiah(amountIdr)}</td>
        </tr>`,
    );
}

/** Returns the Indonesian receipt (kuitansi) of `payment`: `{ title, html, width, height }`. */
export function createDuesReceipt(community, payment) {
  const number = formatReceiptNumber(payment.receiptNumber);
  const payer = `${payment.memberName} (anggota ${formatMemberNumber(payment.memberNumber)})`;
  const date = formatDate(payment.createdAt, "longDate", {
    timeZone: community.timeZone,
    language: "id",
  });
  const markup = html`<!doctype html>
    <html lang="id">
      <head>
        <meta charset="utf-8" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div>
            <h2>${community.name}</h2>
            <p>${community.city}</p>
          </div>
          <div class="right">
            <h1>KUITANSI</h1>
            <p>No. ${number}</p>
          </div>
        </header>
        ${payment.isVoided && html`<p class="void">DIBATALKAN: ${payment.voidReason}</p>`}
        <table>
          <tr>
            <th>Telah terima dari</th>
            <td>${payer}</td>
          </tr>
          <tr>
            <th>Terbilang</th>
            <td><em>${spellRupiah(payment.amountIdr)}</em></td>
          </tr>
          <tr>
            <th>Cara bayar</th>
            <td>${PAYMENT_METHOD_LABELS[payment.method]}</td>
          </tr>
          ${
            payment.note &&
            html`<tr>
              <th>Catatan</th>
              <td>${payment.note}</td>
            </tr>`
          }
        </table>
        <table class="lines">
          ${renderLines(payment)}
          <tr class="total">
            <td>Jumlah</td>
            <td class="right">${formatRupiah(payment.amountIdr)}</td>
          </tr>
        </table>
        <footer>
          <p>${community.city}, ${date}</p>
          <p><strong>${payment.staffName}</strong><br />Pengurus</p>
        </footer>
      </body>
    </html>`;
  return { title: `Kuitansi ${number}`, html: markup, ...A5_PAGE_POINTS };
}
