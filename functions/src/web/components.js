import { html } from "../../../domain/html.js";
import { renderIllustration } from "./graphics.js";

export function renderHero({ caption, title, detail, illustration, isMuted = false }) {
  return html`<header class="hero ${isMuted && "muted"}">
    <p class="caption">${caption}</p>
    <div class="row">
      <h1>${title}</h1>
      ${renderIllustration(illustration)}
    </div>
    <p>${detail}</p>
  </header>`;
}

/** A falsy `illustration` and falsy `details` are skipped. */
export function renderItem({ illustration, title, details, value }) {
  return html`<div class="item">
    ${illustration && renderIllustration(illustration)}
    <div class="fill">
      <div class="row"><b>${title}</b>${value && html`<b class="value">${value}</b>`}</div>
      ${details.filter(Boolean).map((detail) => html`<p class="caption">${detail}</p>`)}
    </div>
  </div>`;
}
