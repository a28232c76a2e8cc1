import { html, trustMarkup } from "../../../domain/html.js";
import { formatRupiah } from "../../../domain/money.js";
import { colors, tones } from "../../../theme/colors.js";

const ACTION_LABELS = {
  settlement: "Bayar sekarang",
  pending: "Pilih transfer, bayar nanti",
  deny: "Simulasikan pembayaran ditolak",
};
const STATUS_MESSAGES = {
  settlement: "Pembayaran berhasil.",
  pending: "Menunggu transfer.",
  deny: "Pembayaran ditolak. Silakan coba lagi.",
  cancel: "Pembayaran dibatalkan.",
  expire: "Batas waktu pembayaran sudah lewat.",
};
const PAYABLE_STATUSES = [undefined, "pending", "deny"];

const STYLES = trustMarkup(`<style>
  body { display: grid; gap: 12px; max-width: 400px; margin: auto; padding: 16px; font: 15px/1.4 system-ui, sans-serif; color: ${colors.text}; background: ${colors.page}; }
  header { padding: 20px; border-radius: 20px; color: ${colors.onPrimary}; background: ${colors.text}; }
  h1, p { margin: 0; }
  table { padding: 12px; border: 1px solid ${colors.border}; border-radius: 20px; background: ${colors.card}; }
  td { padding: 4px; } td + td { text-align: right; font-weight: 700; }
  [role="status"] { padding: 14px; border-radius: 16px; font-weight: 700; background: ${tones.primary.tint}; }
  form { display: grid; gap: 10px; }
  button, a { padding: 14px; font: inherit; font-weight: 700; text-align: center; color: ${colors.primary}; }
  button { border: 1px solid; border-radius: 99px; background: ${colors.card}; cursor: pointer; }
  button:first-child { color: ${colors.onPrimary}; background: ${colors.primary}; }
</style>`);

function renderItem({ name, price, quantity }) {
  return html`<tr>
    <td>${quantity} × ${name}</td>
    <td>${formatRupiah(price * quantity)}</td>
  </tr>`;
}

function renderActions() {
  const buttons = Object.entries(ACTION_LABELS).map(
    ([status, label]) => html`<button name="status" value="${status}">${label}</button>`,
  );
  return html`<form method="post">${buttons}</form>`;
}

function formatFinishUrl({ finishUrl, transaction }) {
  if (!transaction) return finishUrl;
  const { order_id, status_code, transaction_status } = transaction;
  return `${finishUrl}?${new URLSearchParams({ order_id, status_code, transaction_status })}`;
}

export function renderPaymentPage(order) {
  const status = order.isTokenCancelled ? "cancel" : order.transaction?.transaction_status;

  return html`<!doctype html>
    <html lang="id">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Simulator pembayaran</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <p>Simulator pembayaran · tanpa uang sungguhan</p>
          <h1>${formatRupiah(order.grossAmount)}</h1>
          <p>${order.orderId}</p>
        </header>
        <table>
          ${order.items.map(renderItem)}
        </table>
        ${status && html`<p role="status">${STATUS_MESSAGES[status] ?? status}</p>`}
        ${PAYABLE_STATUSES.includes(status) && renderActions()}
        <a href="${formatFinishUrl(order)}" onclick="if (window.opener) window.close()"
          >Kembali ke Lipat</a
        >
      </body>
    </html>`;
}
