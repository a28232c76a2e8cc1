import { html, trustMarkup } from "../domain/html.js";
import { colors, tones } from "../theme/index.js";

const A4_SIZE = { width: 595, height: 842 };
// iOS can ignore the margin of @page, so the side margins are the body's padding.
const STYLESHEET = trustMarkup(`
  @page { margin: 14mm 0; }
  body { margin: 0; padding: 0 14mm; font: 12px sans-serif; color: ${colors.text}; -webkit-print-color-adjust: exact; }
  header { padding: 18px; border-radius: 14px; background: ${colors.primary}; color: ${colors.onPrimary}; }
  h1 { margin: 0 0 4px; font-size: 22px; }
  h2 { margin: 20px 0 6px; font-size: 14px; break-after: avoid; }
  tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 5px 8px; border-bottom: 1px solid ${colors.border}; text-align: right; }
  th { color: ${colors.textSecondary}; }
  th:first-child, td:first-child { text-align: left; }
  .figures { display: flex; gap: 8px; margin-top: 10px; }
  .figures div { flex: 1; padding: 12px; border-radius: 12px; background: ${tones.primary.tint}; }
  .figures strong { display: block; margin-top: 4px; font-size: 15px; }
`);

/** Returns null without `rows`. */
export function renderTable({ title, headers = [], rows }) {
  if (rows.length === 0) return null;
  const headerCells = headers.map((header) => html`<th>${header}</th>`);
  const bodyRows = rows.map((cells) => cells.map((cell) => html`<td>${cell}</td>`));
  return html`<section>
    <h2>${title}</h2>
    <table>
      ${[headerCells, ...bodyRows].map(
        (cells) =>
          html`<tr>
            ${cells}
          </tr>`,
      )}
    </table>
  </section>`;
}

export function renderFigures(figures) {
  const cells = figures.map(
    ({ label, value }) => html`<div>${label}<strong>${value}</strong></div>`,
  );
  return html`<div class="figures">${cells}</div>`;
}

/** Returns `{ html, width, height }` for `sharePdf`. */
export function createA4Document({ heading, subheading, body }) {
  const markup = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        <header>
          <h1>${heading}</h1>
          ${subheading}
        </header>
        ${body}
      </body>
    </html>`;
  return { html: markup, ...A4_SIZE };
}
