import { DomainError } from "../../../../domain/DomainError.js";
import { nameSchema, noteSchema, parseInput } from "../../../../domain/fieldSchemas.js";
import { parseQuantity } from "../../../../domain/quantity.js";
import { findUnit, parseAmountCell, parsePhoneCell, parseUnitCell } from "./cells.js";
import { parseDateCell } from "./dates.js";

// A reversal of points that were already redeemed leaves a negative balance.
const POINTS_PATTERN =
  /^(-?(?:\d{1,9}|[1-9]\d{0,2}(?:[., ]\d{3}){1,2}))(?:[.,]00?)?(?: ?poin(?:ts?)?)?$/i;
const ZERO_QUANTITY_PATTERN = /^(0+([.,]0+)?( ?[a-z].*)?|habis)$/i;

function parsePointsCell(cell) {
  const digits = POINTS_PATTERN.exec(cell)?.[1];
  if (!digits || (typeof cell === "number" && !Number.isInteger(cell))) {
    throw new DomainError("import/invalid-points", `cell "${cell}" is not an integer`);
  }
  return Number(digits.replace(/[., ]/g, ""));
}

function parseDebtCell(cell) {
  return /^(lunas|paid)$/i.test(cell) ? 0 : parseAmountCell(cell);
}

/** The nth column of each package field belongs to the nth package. Null stands for no remainder. */
function parsePackage(row, index, dateOptions) {
  const readCell = (field, parse) => row.readColumn(row.listColumns(field)[index], parse);
  const qtyText = readCell("packageQty");
  if (qtyText === null || ZERO_QUANTITY_PATTERN.test(qtyText)) return null;
  const unit =
    readCell("packageUnit", parseUnitCell) ??
    findUnit(qtyText) ??
    findUnit(row.listColumns("packageQty")[index].header);
  return {
    name: readCell("packageName", (cell) => parseInput(nameSchema, String(cell))),
    qty: readCell("packageQty", (cell) => parseQuantity(cell, unit ?? "kg")),
    unit,
    serviceNames: readCell("packageServices"),
    validThrough: readCell("packageExpiry", (cell) => parseDateCell(cell, dateOptions)),
    valueIdr: readCell("packageValue", parseAmountCell),
  };
}

/** `balanceIdr` is the debt, and `bonusIdr` is a part of `depositIdr`. */
export function parseCustomer(row, dateOptions) {
  const customer = {
    name: row.readName(),
    phone: row.readField("phone", parsePhoneCell),
    address: row.readText("address", noteSchema),
    points: row.readSum("points", parsePointsCell),
    balanceIdr: row.readSum("debt", parseDebtCell),
    depositIdr: row.readSum("deposit", parseAmountCell),
    bonusIdr: row.readSum("bonus", parseAmountCell),
    packages: row
      .listColumns("packageQty")
      .map((_, index) => parsePackage(row, index, dateOptions))
      .filter(Boolean),
  };
  if (customer.bonusIdr > customer.depositIdr) {
    throw new DomainError(
      "import/bonus-exceeds-deposit",
      `bonusIdr ${customer.bonusIdr} exceeds depositIdr ${customer.depositIdr}`,
    );
  }
  return customer;
}
