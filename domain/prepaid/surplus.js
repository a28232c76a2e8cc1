// A surplus is the change or overpayment of an order's tenders, which becomes a top-up of its own.
import { sumBy } from "../collections.js";
import { DEPOSIT_METHOD } from "../payments/payment.js";

/**
 * Returns `{ tenders, surplus }`: the tenders that pay `balanceIdr` exactly, and the tender of the
 * rest, which comes from cash or else from the last method. Without a rest, or without
 * `surplusToDeposit`, the tenders are unchanged and `surplus` is null.
 */
export function splitSurplus(balanceIdr, { tenders, surplusToDeposit }) {
  const surplusIdr = sumBy(tenders, ({ tenderedIdr }) => tenderedIdr) - balanceIdr;
  const source =
    tenders.find(({ method }) => method === "cash") ??
    tenders.filter(({ method }) => method !== DEPOSIT_METHOD).at(-1);
  if (!surplusToDeposit || !source || surplusIdr <= 0 || surplusIdr >= source.tenderedIdr) {
    return { tenders, surplus: null };
  }
  const exactTender = { method: source.method, tenderedIdr: source.tenderedIdr - surplusIdr };
  return {
    tenders: tenders.map((tender) => (tender === source ? exactTender : tender)),
    surplus: { method: source.method, tenderedIdr: surplusIdr },
  };
}

/** Returns the fields that `surplus` adds to the result of a save. */
export function toSurplusResult(surplus) {
  return surplus ? { surplusIdr: surplus.tenderedIdr } : {};
}

export function getSurplusEntryId(saveId) {
  return `${saveId}-surplus`;
}
