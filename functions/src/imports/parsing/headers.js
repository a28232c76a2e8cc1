import { parseMonth } from "./dates.js";
import { toWords } from "./cells.js";

const PHONE_PATTERN =
  /^((no|nomor|nomer|nmr) ?)?((hp|wa|whats ?app|hand ?phone|ponsel|tele?pon|telfon|telp?|tlpn?|kontak|(tele|cell ?)?phone|mobile|contact) ?)+(no|number|value|aktif|pelanggan|anggota|pemilik)?$/;
const NAME_PART_PATTERNS = [
  /^((first|given) name|nama depan)$/,
  /^((middle|additional) name|nama tengah)$/,
  /^((last|family) name|nama belakang)$/,
];

// `[field, pattern]`, where a pattern matches the output of `toHeaderKey`. When several columns
// match one field, the earlier pattern wins.
const HEADER_PATTERNS = {
  customers: [
    ["name", /^(nama ?(pelanggan|konsumen|customer|member|lengkap)|(customer|client|full) ?name)$/],
    ["name", /^(nama|name)$/],
    ["name", /^(pelanggan|konsumen|customer|client|nama kontak|display name)$/],
    ["phone", PHONE_PATTERN],
    ["address", /^(alamat( lengkap| rumah| pelanggan)?|address( formatted)?|domisili)$/],
    ["points", /^((jumlah|total|sisa|saldo|loyalty) )?(poin|points?)$/],
    ["debt", /^((jumlah|total|sisa|saldo) )?(piutang|h?utang|tagihan|tunggakan)( lama| awal)?$/],
    ["debt", /^((kas ?)?bon|(belum|kurang|sisa) (di)?bayar|belum lunas)$/],
    [
      "debt",
      /^((opening )?debt|receivables?|outstanding( balance)?|(amount|balance) (due|owed)|owe[sd]|unpaid)$/,
    ],
    ["deposit", /^((jumlah|total|sisa|saldo) )?deposito?( balance| awal)?$/],
    ["deposit", /^((sisa )?saldo( awal| akhir)?|(uang )?titipan|credit|prepaid balance)$/],
    ["bonus", /^(bonus (dalam )?deposit|deposit bonus|bonus in deposit)$/],
    ["packageName", /^((nama )?paket|package( name)?)$/],
    [
      "packageQty",
      /^((sisa|saldo) (paket|kuota|kiloan)|kuota( paket)?|package (remaining|balance)|remaining (package|quota|quantity)|quota)$/,
    ],
    ["packageUnit", /^(satuan( paket)?|(package )?unit)$/],
    ["packageServices", /^(layanan paket|package services?)$/],
    [
      "packageExpiry",
      /^((paket )?berlaku (sampai|hingga|s d)|masa (berlaku|aktif)|k[ae]dalu?w?arsa|valid (through|until)|expir(y|es|ed)( date)?)$/,
    ],
    ["packageValue", /^(nilai( sisa)? paket|package value)$/],
  ],
  services: [
    ["name", /^(nama ?(layanan|jasa|produk|item|barang)|(service|product|item) ?name)$/],
    ["name", /^(nama|name|layanan|jasa|produk|product|item|service)$/],
    ["name", /^jenis( layanan| cucian| laundry)?$/],
    ["price", /^((harga|tarif|biaya)( jual| satuan| layanan)?|(unit )?price|rate)$/],
    ["unit", /^(satuan|sat|unit|uom)$/],
    [
      "turnaround",
      /^((durasi|lama|waktu|estimasi)( waktu| pengerjaan| proses| selesai)?|pengerjaan|duration|turnaround( time)?)$/,
    ],
    [
      "minimumQty",
      /^(min|minimal|minimum)( order| berat| qty| quantity)?$|^(berat|jumlah) minim(al|um)$/,
    ],
    ["speed", /^(kecepatan|speed)$/],
    ["category", /^(kategori|category|kelompok)$/],
  ],
  members: [
    [
      "name",
      /^(nama ?(laundry|usaha|outlet|toko)|(business|laundry|shop) ?name|laundry|usaha|business)$/,
    ],
    ["name", /^(nama ?anggota|member ?name|anggota|member)$/],
    ["name", /^(nama|name|nama lengkap|full name)$/],
    ["ownerName", /^((nama )?(pemilik|owner)|owner( s)? name)$/],
    ["ownerName", /^(nama|name|nama anggota|nama lengkap)$/],
    ["phone", PHONE_PATTERN],
    [
      "paidThrough",
      /^((iuran |sudah )?(lunas|(di|ter)?bayar) ?(sampai|hingga|s ?d)( dengan)?( bulan)?|(bulan )?terakhir bayar|bayar terakhir|paid ?(through|thru|until|up to|to))$/,
    ],
  ],
};
const REPEATABLE_FIELD_PATTERN = /^(phone|package|turnaround)/;

/** Omits numbering and units: `Sisa paket 2 (kg)` gives `sisa paket`. */
function toHeaderKey(header) {
  return toWords(
    toWords(header).replace(/\b(\d+|rp|idr|rupiah|per|kg|pcs|m2|hari|jam|days?|hours?)\b/g, ""),
  );
}

/** Returns 0 for a first name's `header`, 1 for a middle name's, 2 for a last name's, or else -1. */
export function getNamePartIndex(header) {
  const key = toHeaderKey(header);
  return NAME_PART_PATTERNS.findIndex((pattern) => pattern.test(key));
}

function getTurnaroundField(header) {
  if (/\b(hari|days?)\b/.test(toWords(header))) return "turnaroundDays";
  return /\b(jam|hours?)\b/.test(toWords(header)) ? "turnaroundHours" : "turnaround";
}

/** Returns the field of each of `headers`, or null for an unknown one. */
export function detectFields(kind, headers) {
  const keys = headers.map(toHeaderKey);
  const fields = headers.map((header) =>
    kind === "members" && parseMonth(header) ? "month" : null,
  );
  for (const [field, pattern] of HEADER_PATTERNS[kind]) {
    keys.forEach((key, index) => {
      if (fields[index] !== null || !pattern.test(key)) return;
      if (REPEATABLE_FIELD_PATTERN.test(field) || !fields.includes(field)) fields[index] = field;
    });
  }
  const hasFullName = fields.includes("name");
  return fields.map((field, index) => {
    if (field === "turnaround") return getTurnaroundField(headers[index]);
    return !hasFullName && getNamePartIndex(headers[index]) >= 0 ? "name" : field;
  });
}
