// A staff member's wage account holds what their next payslip depends on:
// - `entries`: the `{ id, kind, amountIdr, note, date }` that no payslip includes yet. `kind` is
//   "advance", "bonus", "deduction" or "carryOver", and `amountIdr` is signed.
// - `periods`: one for each paid payslip, in the order of payment. Each has the payslip's range and
//   `ratesIdr`, and the `quantities` and `attendanceDates` that have been paid for that range so far.
// - `recheckDates`: dates whose attendance can differ from what has been paid.
import { DomainError } from "../DomainError.js";

export const EMPTY_WAGE_ACCOUNT = {
  base: { kind: "monthly", amountIdr: 0 },
  entries: [],
  periods: [],
  recheckDates: [],
};

const MAX_ENTRY_COUNT = 200;

export function createEntry({ id, kind, amountIdr, note = "", date }) {
  return { id, kind, amountIdr: kind === "bonus" ? amountIdr : -amountIdr, note, date };
}

export function addEntry(account, details) {
  if (account.entries.length >= MAX_ENTRY_COUNT) {
    throw new DomainError("wages/too-many-entries", `the account has ${MAX_ENTRY_COUNT} entries`);
  }
  return { ...account, entries: [...account.entries, createEntry(details)] };
}

/** An advance has the id of its expense. */
export function listAdvances(entries) {
  return entries.filter(({ kind }) => kind === "advance");
}

export function isLatestPayslip(account, payslipId) {
  return account.periods.at(-1)?.payslipId === payslipId;
}
