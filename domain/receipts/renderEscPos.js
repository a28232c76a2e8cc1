import ReceiptPrinterEncoder from "@point-of-sale/receipt-printer-encoder";
import { encodeBase64 } from "../base64.js";
import { layOutReceipt } from "./layout.js";
import { createQrBitmap, QR_SIZE_DOTS } from "./qrBitmap.js";
import { PAPER_FORMATS } from "./settings.js";

const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;
const OPAQUE = 255;
// Moves the last line past the tear bar of a printer without a cutter.
const FEED_LINE_COUNT = 4;
const ASCII_REPLACEMENTS = [
  [/[\u0300-\u036F\u200B-\u200F\uFE0F]/g, ""],
  [/[\u2010-\u2015\u2212·•]/g, "-"],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/×/g, "x"],
  [/[^\x00-\x7F]+/g, "?"],
];

/** Code page numbers differ between printer models; only ASCII prints the same on all of them. */
function convertToAscii(text) {
  return ASCII_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize("NFKD"),
  );
}

// A raster image, because some printers lack the QR code command.
function writeQrCode(encoder, content) {
  // Every RGBA pixel starts as transparent black, which the encoder prints as white.
  const data = new Uint8ClampedArray(QR_SIZE_DOTS * QR_SIZE_DOTS * BYTES_PER_PIXEL);
  const dots = createQrBitmap(content).flat();
  dots.forEach((isBlack, index) => {
    if (isBlack) data[index * BYTES_PER_PIXEL + ALPHA_OFFSET] = OPAQUE;
  });
  encoder.align("center").image({ data, width: QR_SIZE_DOTS, height: QR_SIZE_DOTS });
}

function writeTextLine(encoder, { text, value, align, isBold, scale }) {
  const lineText = value ? text + value.padStart(encoder.columns - text.length) : text;
  encoder.align(align).bold(isBold).size(scale, scale).line(lineText);
}

/** Returns `receipt` as ESC/POS bytes. */
export function renderReceiptEscPos(receipt, paperWidthMm) {
  const { columnCount } = PAPER_FORMATS[paperWidthMm];
  const encoder = new ReceiptPrinterEncoder({
    language: "esc-pos",
    columns: columnCount,
    imageMode: "raster",
    newline: "\n",
    feedBeforeCut: FEED_LINE_COUNT,
  }).initialize();
  for (const line of layOutReceipt(receipt, columnCount, convertToAscii)) {
    if (line.qrContent) writeQrCode(encoder, line.qrContent);
    else writeTextLine(encoder, line);
  }
  return encoder.cut().encode();
}

/** Returns the URL that passes ESC/POS `bytes` to the RawBT app. */
export function formatRawBtUrl(bytes) {
  return `rawbt:base64,${encodeBase64(bytes)}`;
}
