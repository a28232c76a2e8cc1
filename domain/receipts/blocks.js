// A receipt is `{ title, blocks }`. The preview, the HTML and the ESC/POS output render the same
// blocks. Its text is Indonesian, whatever the UI language.
import { formatDate } from "../dateFormat.js";
import { formatRupiah } from "../money.js";
import { formatPhoneNumber } from "../phoneNumber.js";

export const DIVIDER = { type: "divider" };

/** `variant` is "body", "strong" or "title". */
export function createText(text, { variant = "body", align = "center" } = {}) {
  return { type: "text", text, variant, align };
}

/** `tone` highlights the row in the preview; paper has no colour. */
export function createRow(label, value, { isTotal = false, tone = null } = {}) {
  return { type: "row", label, value, isTotal, tone };
}

export function createAmountRow(label, amountIdr, options) {
  return createRow(label, formatRupiah(amountIdr), options);
}

export function createDateRow(label, date, timeZone) {
  return createRow(label, formatDate(date, "dateTime", { timeZone, language: "id" }));
}

export function createQrCode(content) {
  return { type: "qrCode", content };
}

/** Skips falsy `blocks`, so that a condition can guard each one. */
export function createReceipt(title, blocks) {
  return { title, blocks: blocks.filter(Boolean) };
}

export function createHeaderBlocks({ business, branch, settings }) {
  return [
    createText(business.name, { variant: "title" }),
    createText(branch.name, { variant: "strong" }),
    branch.address && createText(branch.address),
    branch.phone && createText(`Telp/WA ${formatPhoneNumber(branch.phone)}`),
    settings.header && createText(settings.header),
    DIVIDER,
  ];
}

export function createFooterBlocks(settings) {
  return settings.footer ? [DIVIDER, createText(settings.footer)] : [];
}
