import QRCode from "qrcode";
import { html } from "../../../../domain/html.js";
import { formatRupiah } from "../../../../domain/money.js";

/** Follows a receipt's address. */
export const QRIS_FILE_PATH = "/qris.png";

/** A phone cannot scan its own screen, so the customer opens this file in their payment app. */
export function createQrisFile(payload) {
  return QRCode.toBuffer(payload, { scale: 12 });
}

export async function renderQrisCard({ order: { balanceIdr }, branch: { qris } }, receiptUrl) {
  if (!qris || balanceIdr === 0) return null;
  const imageUrl = await QRCode.toDataURL(qris, { scale: 6 });
  return html`<section class="card qris">
    <img src="${imageUrl}" width="132" height="132" alt="Kode QRIS outlet" />
    <div>
      <b>Bayar dengan QRIS</b>
      <p class="caption">
        Masukkan ${formatRupiah(balanceIdr)}, lalu kirim buktinya. Kasir akan mencatatnya.
      </p>
      <a class="link" href="${receiptUrl + QRIS_FILE_PATH}" download>Simpan gambar QRIS</a>
    </div>
  </section>`;
}
