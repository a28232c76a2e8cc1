// Messages to customers. Owners type the placeholder names, so those are Indonesian.
import { z } from "zod";
import { formatDate } from "../dateFormat.js";
import { reasonSchema } from "../fieldSchemas.js";
import { formatRupiah } from "../money.js";
import { countUncollectedDays, UNCOLLECTED_DAY_COUNTS } from "../orders/orderFilter.js";
import { createRemainingRows } from "../prepaid/receipts.js";
import { formatQuantity } from "../quantity.js";

export const MESSAGE_KINDS = ["received", "ready", "reminder", "uncollected"];

const MAX_LISTED_LINE_COUNT = 5;
const UNWEIGHED_VALUES = {
  layanan: "Jemput cucian",
  total: "dihitung setelah ditimbang",
  sisa: "dihitung setelah ditimbang",
  pembayaran: "setelah ditimbang",
  estimasi: "dikabari setelah ditimbang",
};

// Each must satisfy channelTemplateSchema.
export const DEFAULT_TEMPLATES = {
  received:
    "Halo {nama}, cucian Anda sudah diterima di {usaha}.\n\nNota: {kode}\nLayanan: {layanan}\nTotal: {total}\nPembayaran: {pembayaran}\nEstimasi siap: {estimasi}\n\nPantau cucian dan lihat nota Anda di sini:\n{tautan}\n\nTerima kasih!",
  ready:
    "Halo {nama}, cucian Anda sudah siap diambil di {usaha} cabang {cabang}.\n\nNota: {kode}\nPembayaran: {pembayaran}\nLihat nota: {tautan}\n\nKami tunggu kedatangannya!",
  reminder:
    "Halo {nama}, kami dari {usaha} ingin mengingatkan bahwa nota {kode} masih memiliki sisa tagihan {sisa}.\n\nLihat nota: {tautan}\n\nAbaikan pesan ini jika sudah membayar. Terima kasih!",
  uncollected:
    "Halo {nama}, cucian Anda masih kami simpan di {usaha} cabang {cabang}.\n\nNota: {kode}\nPembayaran: {pembayaran}\nLihat nota: {tautan}\n\nMohon segera diambil, ya. Terima kasih!",
};

/** For the template editor's preview, and for the examples that a Cloud API review requires. */
export const EXAMPLE_VALUES = {
  nama: "Rina",
  kode: "ABC-0412",
  layanan: "Kiloan 3,5 kg",
  total: "Rp24.500",
  sisa: "Rp14.500",
  pembayaran: "Sisa tagihan Rp14.500",
  estimasi: "Min, 10 Jan · 14.00",
  usaha: "Laundry Bersih",
  cabang: "Pusat",
  tautan: "https://example.com/nota",
};
export const PLACEHOLDER_NAMES = Object.keys(EXAMPLE_VALUES);

/** Returns the distinct names in braces, known or not. */
export function listPlaceholderNames(template) {
  return [...new Set(Array.from(template.matchAll(/\{(\w+)\}/g), ([, name]) => name))];
}

function hasOnlyKnownPlaceholders(template) {
  const knownPlaceholders = new RegExp(`\\{(${PLACEHOLDER_NAMES.join("|")})\\}`, "g");
  return !/[{}]/.test(template.replace(knownPlaceholders, ""));
}

/** Keyboards capitalize and add spaces: `{ Nama }` becomes `{nama}`. */
export function normalizeTemplate(template) {
  return template.replace(/\{+ *(\w+) *\}+/g, (_, name) => `{${name.toLowerCase()}}`);
}

export const messageTemplateSchema = z.object({
  template: reasonSchema
    .overwrite(normalizeTemplate)
    .refine(hasOnlyKnownPlaceholders, "message/unknown-placeholder"),
});

/** Returns the template of each kind. `settings` is the stored document, or null. */
export function resolveTemplates(settings) {
  return Object.fromEntries(
    MESSAGE_KINDS.map((kind) => [kind, settings?.[kind] ?? DEFAULT_TEMPLATES[kind]]),
  );
}

function describeLines(lines) {
  // The Cloud API rejects an empty parameter.
  if (lines.length === 0) return "-";
  const listedText = lines
    .slice(0, MAX_LISTED_LINE_COUNT)
    .map(({ name, qty, unit }) => `${name} ${formatQuantity(qty, unit)}`)
    .join(", ");
  const omittedCount = lines.length - MAX_LISTED_LINE_COUNT;
  return omittedCount > 0 ? `${listedText}, dan ${omittedCount} lainnya` : listedText;
}

/** Prepaid balances are part of this text, so that a shop's own templates show them too. */
function describePayment(order) {
  return [
    order.balanceIdr > 0 ? `Sisa tagihan ${formatRupiah(order.balanceIdr)}` : "Lunas",
    ...createRemainingRows(order).map(({ label, value }) => `${label}: ${value}`),
  ].join(" · ");
}

/** Returns the value of each placeholder. `branch` is the one that holds `order`. */
export function createMessageValues({ business, branch, order, receiptUrl }) {
  return {
    nama: order.customerName,
    kode: order.code,
    layanan: describeLines(order.lines),
    total: formatRupiah(order.totalIdr),
    sisa: formatRupiah(order.balanceIdr),
    pembayaran: describePayment(order),
    estimasi: formatDate(order.dueAt, "weekdayDateTime", {
      timeZone: branch.timeZone,
      language: "id",
    }),
    usaha: business.name,
    cabang: branch.name,
    tautan: receiptUrl,
    ...(order.isUnweighed && UNWEIGHED_VALUES),
  };
}

/** Returns the kinds that apply to `order`, the most relevant first. */
export function listMessageKinds(order, now) {
  if (order.status === "cancelled") return [];
  const reminderKinds = order.balanceIdr > 0 ? ["reminder"] : [];
  if (order.isOpeningDebt) return ["reminder"];
  if (order.status === "delivered") return [...reminderKinds, "received"];
  if (order.status !== "ready") return ["received", ...reminderKinds];
  const isUncollected = countUncollectedDays(order, now) >= UNCOLLECTED_DAY_COUNTS[0];
  const readyKinds = isUncollected ? ["uncollected", "ready"] : ["ready", "uncollected"];
  return [...readyKinds, ...reminderKinds, "received"];
}
