// Text for customers, which is Indonesian whatever the UI language.
import { formatPeriod } from "../dateFormat.js";
import { formatInteger, formatSignedRupiah } from "../money.js";
import { formatQuantity, formatSignedQuantity } from "../quantity.js";
import {
  createAmountRow,
  createDateRow,
  createFooterBlocks,
  createHeaderBlocks,
  createReceipt,
  createRow,
  createText,
  DIVIDER,
} from "../receipts/blocks.js";
import { createPaymentRows } from "../receipts/paymentLabels.js";
import { hasDeposit } from "./orderChanges.js";

const HEADING = { variant: "strong", align: "left" };

const ENTRY_TITLES = {
  topUp: "Isi deposit",
  packageSale: "Pembelian paket",
  opening: "Saldo awal",
  payout: "Pencairan deposit",
  adjustment: "Penyesuaian saldo",
  extension: "Perpanjangan paket",
  expiry: "Paket berakhir",
};

const SESSION_LABELS = { topUp: "Deposit", packageSale: "Paket", void: "Batal", payout: "Cair" };

function formatValidThrough(validThrough) {
  return formatPeriod(validThrough, "date", "id");
}

function createValidityRow({ validThrough }) {
  return validThrough && createRow("Berlaku sampai", formatValidThrough(validThrough));
}

/** Returns the rows of what remains after an order. */
export function createRemainingRows({ prepaid }) {
  if (!prepaid) return [];
  return [
    ...prepaid.packages.flatMap(({ name, unit, remainingQty, validThrough }) => [
      createRow(`Sisa ${name}`, formatQuantity(remainingQty, unit)),
      createValidityRow({ validThrough }),
    ]),
    hasDeposit(prepaid) && createAmountRow("Sisa deposit", prepaid.remainingDepositIdr),
  ].filter(Boolean);
}

function createDepositRows({ kind, depositDeltaIdr, bonusDeltaIdr, remainingDepositIdr }) {
  return [
    createRow(ENTRY_TITLES[kind], formatSignedRupiah(depositDeltaIdr - bonusDeltaIdr)),
    bonusDeltaIdr !== 0 && createRow("Bonus", formatSignedRupiah(bonusDeltaIdr)),
    createAmountRow("Sisa deposit", remainingDepositIdr, { isTotal: true }),
  ];
}

function createPackageRows({ unit, qtyDelta, remainingQty, validThrough }) {
  return [
    qtyDelta !== 0 && createRow("Jumlah", formatSignedQuantity(qtyDelta, unit)),
    createValidityRow({ validThrough }),
    createRow("Sisa paket", formatQuantity(remainingQty, unit), { isTotal: true }),
  ];
}

function createBalanceRows(entry) {
  return entry.packageChange ? createPackageRows(entry.packageChange) : createDepositRows(entry);
}

function createMoneyRows({ amountIdr, payments, points }) {
  return [
    amountIdr > 0 && createAmountRow("Total", amountIdr, { isTotal: true }),
    ...payments.flatMap(createPaymentRows),
    points > 0 && createRow("Poin didapat", `+${formatInteger(points)}`),
  ];
}

/** `entry` is a ledger entry without an order, and `voidEntry` is its void or null. */
export function createPrepaidReceipt({ business, branch, settings, entry, voidEntry }) {
  const { kind, code, packageName, staffName } = entry;
  return createReceipt(`${ENTRY_TITLES[kind]} ${code ?? entry.customerName}`, [
    ...createHeaderBlocks({ business, branch, settings }),
    createText(ENTRY_TITLES[kind].toUpperCase(), { variant: "strong" }),
    code && createText(code, { variant: "title" }),
    voidEntry && createText("DIBATALKAN", { variant: "title" }),
    DIVIDER,
    createRow("Pelanggan", entry.customerName),
    staffName && createRow("Kasir", staffName),
    createDateRow("Tanggal", entry.createdAt, branch.timeZone),
    DIVIDER,
    packageName && createText(packageName, HEADING),
    ...createBalanceRows(entry),
    entry.payments.length > 0 && DIVIDER,
    ...createMoneyRows(entry),
    entry.bonusDeltaIdr > 0 && createText("Bonus tidak dapat diuangkan."),
    ...createFooterBlocks(settings),
  ]);
}

/** Lists the ledger `entries` of a cash session, whose money its totals already include. */
export function createSessionEntryBlocks(entries) {
  if (entries.length === 0) return [];
  return [
    DIVIDER,
    createText("Termasuk deposit dan paket", HEADING),
    ...entries.map(({ kind, code, amountIdr }) =>
      createAmountRow(`${SESSION_LABELS[kind]} ${code}`, amountIdr),
    ),
  ];
}

/** Returns the receipt of `entry` as a chat message. */
export function formatReceiptMessage({ business, entry }) {
  const { kind, code, packageName, customerName } = entry;
  const rows = [
    code && createRow("Nota", code),
    packageName && createRow("Paket", packageName),
    ...createMoneyRows(entry),
    ...createBalanceRows(entry),
  ];
  return [
    `Halo ${customerName}, berikut bukti ${ENTRY_TITLES[kind].toLowerCase()} Anda di ${business.name}.`,
    rows
      .filter(Boolean)
      .map(({ label, value }) => `${label}: ${value}`)
      .join("\n"),
    "Terima kasih!",
  ].join("\n\n");
}

export function formatPackageReminder({ business, customer, packages }) {
  const packageLines = packages.map(({ name, unit, remainingQty, validThrough }) => {
    const validity = validThrough ? `, berlaku sampai ${formatValidThrough(validThrough)}` : "";
    return `${name}: sisa ${formatQuantity(remainingQty, unit)}${validity}`;
  });
  return [
    `Halo ${customer.name}, kami dari ${business.name} ingin mengabarkan sisa paket Anda.`,
    packageLines.join("\n"),
    "Yuk, pakai sisanya. Paket baru bisa dibeli saat Anda mampir. Terima kasih!",
  ].join("\n\n");
}
