import { DomainError } from "../../../../domain/DomainError.js";
import { optionalNameSchema } from "../../../../domain/fieldSchemas.js";
import { PAID_IN_FULL } from "../../../../domain/imports/memberHistory.js";
import { parseAmountCell, parsePhoneCell } from "./cells.js";
import { parsePeriodCell } from "./dates.js";

// An "x" is neither, because treasurers use it for both.
const PAID_PATTERN = /^([✓✔☑✅√]\uFE0F?|v|l|1|ok|lunas|sudah|ya|yes|paid|true)$/iu;
const UNPAID_PATTERN = /^(belum( bayar| lunas)?|blm|tidak|no|unpaid|false)$/i;
const MIN_DUES_PAYMENT_IDR = 1000;

function parsePaymentCell(cell) {
  if (PAID_PATTERN.test(cell)) return PAID_IN_FULL;
  const paidIdr = UNPAID_PATTERN.test(cell) ? 0 : parseAmountCell(cell);
  if (paidIdr > 0 && paidIdr < MIN_DUES_PAYMENT_IDR) {
    throw new DomainError("import/ambiguous-amount", `cell "${cell}" can be thousands or a day`);
  }
  return paidIdr;
}

function readPayments(row, dateOptions) {
  const paidIdrByPeriod = {};
  for (const column of row.listColumns("month")) {
    const period =
      column.period ??
      row.parseValue("month", column.header, (header) => parsePeriodCell(header, dateOptions));
    if (period in paidIdrByPeriod) {
      throw new DomainError("import/duplicate-month", `period ${period} has two columns`, {
        value: column.header,
      });
    }
    paidIdrByPeriod[period] = row.readColumn(column, parsePaymentCell) ?? 0;
  }
  return Object.fromEntries(Object.entries(paidIdrByPeriod).sort());
}

export function parseMember(row, dateOptions) {
  return {
    name: row.readName(),
    ownerName: row.readText("ownerName", optionalNameSchema),
    phone: row.readField("phone", parsePhoneCell),
    paidThroughPeriod: row.readField("paidThrough", (cell) => parsePeriodCell(cell, dateOptions)),
    paidIdrByPeriod: readPayments(row, dateOptions),
  };
}
