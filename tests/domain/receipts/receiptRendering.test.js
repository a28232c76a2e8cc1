import fc from "fast-check";
import { createOrderReceipt } from "../../../domain/receipts/orderReceipt.js";
import { renderReceiptEscPos } from "../../../domain/receipts/renderEscPos.js";
import { renderReceiptHtml } from "../../../domain/receipts/renderHtml.js";
import { DEFAULT_RECEIPT_SETTINGS } from "../../../domain/receipts/settings.js";
import { createLine, createOrderRecords, RECEIPT_URL } from "../../support/orderRecords.js";
import { decodeHtmlQrCode, parseEscPos } from "../../support/receipts.js";

const LONG_LINE = createLine(25, {
  name: "Cuci kering jas wol premium plus setrika",
  unit: "pcs",
  priceIdr: 50000,
});

function createReceipt(orderFields) {
  const settings = DEFAULT_RECEIPT_SETTINGS;
  return createOrderReceipt({ ...createOrderRecords(orderFields), settings });
}

function printLines(orderFields, paperWidthMm = 58) {
  return parseEscPos(renderReceiptEscPos(createReceipt(orderFields), paperWidthMm)).lines;
}

describe("ESC/POS", () => {
  test("holds the order link in a raster QR code", () => {
    expect(parseEscPos(renderReceiptEscPos(createReceipt(), 58)).qrContent).toBe(RECEIPT_URL);
  });

  test.each([
    [58, 32],
    [80, 48],
  ])("fills %i mm with at most %i columns", (paperWidthMm, expectedColumnCount) => {
    const lines = printLines({ lines: [LONG_LINE] }, paperWidthMm);

    expect(Math.max(...lines.map((line) => line.length))).toBe(expectedColumnCount);
  });

  test("wraps a 40-character service name and keeps its amount unbroken", () => {
    expect(printLines({ lines: [LONG_LINE] }).join("\n")).toContain(
      "Cuci kering jas wol premium plus\nsetrika\n25 pcs x Rp50.000    Rp1.250.000",
    );
  });

  test("moves an amount to its own line when it does not fit beside its label", () => {
    const lines = [createLine(100, { unit: "m2", priceIdr: 1250000 })];

    expect(printLines({ lines }).join("\n")).toContain(
      "100 m2 x Rp1.250.000\n                   Rp125.000.000",
    );
  });

  test.each([
    ["<b>Rina</b> & {nama}", "Pelanggan   <b>Rina</b> & {nama}"],
    ["Renée Ma’ruf 👩‍👧", "Pelanggan         Renee Ma'ruf ?"],
    ["Rina\x1Bp\x00\x19\x1DV\x01Wu", "Pelanggan            Rina p V Wu"],
  ])("prints the name %j as text", (customerName, expectedLine) => {
    expect(printLines({ customerName })).toContain(expectedLine);
  });

  test("prints any text as at most 32 printable ASCII characters a line", () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: "binary", maxLength: 80, size: "max" }),
      fc.string({ unit: "binary-ascii", maxLength: 80, size: "max" }),
    );
    const property = fc.property(textArbitrary, (text) => {
      const lines = printLines({ customerName: text, note: text });

      expect(lines.filter((line) => !/^[ -~]{0,32}$/.test(line))).toEqual([]);
    });

    fc.assert(property, { seed: 20270109, numRuns: 10 });
  });
});

describe("HTML", () => {
  test.each([
    [58, 164],
    [80, 227],
  ])("a %i mm page is %i points wide", (paperWidthMm, expectedWidth) => {
    expect(renderReceiptHtml(createReceipt(), paperWidthMm).width).toBe(expectedWidth);
  });

  test("holds the order link in an embedded QR image", () => {
    expect(decodeHtmlQrCode(renderReceiptHtml(createReceipt(), 58).html)).toBe(RECEIPT_URL);
  });

  test("keeps markup, a placeholder and an emoji in a name as text", () => {
    const receipt = createReceipt({ customerName: "<img src=x> & {nama} 🌸" });

    expect(renderReceiptHtml(receipt, 58).html).toContain("&lt;img src=x&gt; &amp; {nama} 🌸");
  });

  test("breaks a run of emoji between characters, at two columns each", () => {
    const { html } = renderReceiptHtml(createReceipt({ customerName: "🌸".repeat(20) }), 58);

    expect(html.match(/🌸+/gu).map((run) => [...run].length)).toEqual([16, 4]);
  });
});
