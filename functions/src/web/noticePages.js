import { html } from "../../../domain/html.js";
import { renderIllustration } from "./graphics.js";
import { renderPage } from "./page.js";

function renderNoticePage({ illustration, title, message, action }) {
  const body = html`<main class="notice">
    ${renderIllustration(illustration)}
    <h1>${title}</h1>
    <p>${message}</p>
    ${action}
  </main>`;
  return renderPage({ title, body });
}

/** The same for every cause, so that it does not reveal whether an order exists. */
export function renderNotFoundPage() {
  return renderNoticePage({
    illustration: "search",
    title: "Nota tidak ditemukan",
    message:
      "Tautannya mungkin terpotong atau sudah tidak berlaku. Pindai lagi kode QR di nota Anda, atau minta tautan baru ke outlet.",
  });
}

export function renderErrorPage() {
  return renderNoticePage({
    illustration: "clock",
    title: "Halaman belum bisa dibuka",
    message: "Ada gangguan di server kami. Coba lagi sebentar lagi.",
    action: html`<a class="button" href="">Coba lagi</a>`,
  });
}
