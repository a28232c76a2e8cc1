// The server's bundle holds each illustration as SVG text.
import { illustrations } from "../../../assets/illustrations/index.js";
import { html, trustMarkup } from "../../../domain/html.js";

/** Stroked paths in a box of 24 by 24. */
const ICON_PATHS = {
  basket: "M3 10h18l-2.5 10h-13zM8 10l4-6 4 6M12 14v2",
  drop: "M12 3c4 5 6.5 8 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 11 8 8 12 3z",
  shirt: "M9 4 3 7l2 4 2-1v10h10V10l2 1 2-4-6-3a3 3 0 0 1-6 0z",
  bag: "M5 8h14v12H5zM9 8V7a3 3 0 0 1 6 0v1M9.5 14l2 2 3-3.5",
  check: "M5 12.5l4.5 4.5L19 7.5",
  wallet: "M6 7h12a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3h11v3M16 13.5h1",
  pin: "M12 21c4-4.5 7-8 7-11.5a7 7 0 0 0-14 0C5 13 8 16.5 12 21zM14 9.5a2 2 0 1 1-4 0 2 2 0 0 1 4 0",
  chat: "M3 21l1.3-4.5A9 9 0 1 1 7.5 19.7zM9 8.5c0 3 3 6 6.5 6.5",
};

export function renderIcon(name) {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

export function renderIllustration(name) {
  return html`<span class="illustration" aria-hidden="true"
    >${trustMarkup(illustrations[name])}</span
  >`;
}
