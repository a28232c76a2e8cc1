import { encodeBase64 } from "../base64.js";
import { sumBy } from "../collections.js";
import { html, trustMarkup } from "../html.js";
import { layOutReceipt } from "./layout.js";
import { encodePng } from "./png.js";
import { createQrBitmap, QR_SIZE_DOTS } from "./qrBitmap.js";
import { PAPER_FORMATS } from "./settings.js";

const DOTS_PER_MM = 8;
const POINTS_PER_MM = 72 / 25.4;
const QR_SIZE_MM = QR_SIZE_DOTS / DOTS_PER_MM;
// A monospace glyph is about 0.6 em wide, and a column 1.5 mm.
const FONT_SIZE_MM = 2.45;
const LINE_HEIGHT = 1.45;
const PADDING_MM = 3;
// Print engines scale CSS lengths differently, and a receipt must not spill onto a second page.
const PAGE_HEIGHT_FACTOR = 1.08;

function renderStyles(printableWidthMm) {
  return trustMarkup(`<style>
    @page { margin: 0; }
    body {
      width: ${printableWidthMm}mm; margin: 0 auto; padding: ${PADDING_MM}mm 0;
      font: ${FONT_SIZE_MM}mm/${LINE_HEIGHT} Menlo, monospace; text-rendering: geometricPrecision;
    }
    p {
      display: flex; justify-content: space-between; min-height: ${LINE_HEIGHT}em; margin: 0;
      overflow-wrap: anywhere;
    }
    img { display: block; width: ${QR_SIZE_MM}mm; margin: 0 auto; image-rendering: pixelated; }
    .center { justify-content: center; }
    .bold { font-weight: bold; }
    .large { font-size: 2em; }
    .value { flex-shrink: 0; max-width: 100%; }
  </style>`);
}

function renderLine({ qrContent, text, value, align, isBold, scale }) {
  if (qrContent) {
    const base64 = encodeBase64(encodePng(createQrBitmap(qrContent)));
    return html`<img alt="QR" src="data:image/png;base64,${base64}" />`;
  }
  const className = [align, isBold && "bold", scale > 1 && "large"].filter(Boolean).join(" ");
  return html`<p class="${className}"><span>${text}</span><span class="value">${value}</span></p>`;
}

function measureLineHeightMm({ qrContent, scale }) {
  return qrContent ? QR_SIZE_MM : FONT_SIZE_MM * LINE_HEIGHT * scale;
}

/** Returns `{ html, width, height }`: one page as long as `receipt`, with its size in points. */
export function renderReceiptHtml(receipt, paperWidthMm) {
  const { columnCount, printableWidthMm } = PAPER_FORMATS[paperWidthMm];
  const lines = layOutReceipt(receipt, columnCount);
  const heightMm = sumBy(lines, measureLineHeightMm) + 2 * PADDING_MM;
  const markup = html`<!doctype html>
    <html lang="id">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${receipt.title}</title>
        ${renderStyles(printableWidthMm)}
      </head>
      <body>
        ${lines.map(renderLine)}
      </body>
    </html>`;
  return {
    html: String(markup),
    width: Math.round(paperWidthMm * POINTS_PER_MM),
    height: Math.ceil(heightMm * PAGE_HEIGHT_FACTOR * POINTS_PER_MM),
  };
}
