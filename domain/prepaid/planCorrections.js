// The owner's corrections of a balance. Each has a reason, and raises an audit event.
import { DomainError } from "../DomainError.js";
import { assertQuantity, formatQuantity } from "../quantity.js";
import { getBalances, getPaidDeposit } from "./balances.js";
import { createValidity, expireQuantity, isExpired } from "./customerPackage.js";
import { planLedgerEntries } from "./ledger.js";
import { planReceipt } from "./planReceipt.js";

function assertExpectedDeposit({ depositIdr }, expectedDepositIdr) {
  if (depositIdr === expectedDepositIdr) return;
  throw new DomainError(
    "prepaid/deposit-changed",
    `depositIdr ${depositIdr} differs from expectedDepositIdr ${expectedDepositIdr}`,
    { depositIdr },
  );
}

function assertChanged(isChanged) {
  if (!isChanged) throw new DomainError("prepaid/unchanged", "the adjustment changes no balance");
}

function assertNotVoided({ id, voided }) {
  if (voided) throw new DomainError("prepaid/package-voided", `customer package ${id} is voided`);
}

function planCorrection(records, change, at) {
  const { entries, writes } = planLedgerEntries(records, [change], at);
  return { entry: entries[0], writes };
}

/** `records` is that of `planReceipt`. */
export function planPayout(records, input, at) {
  const { saveId, branchId, amountIdr, method, reason } = input;
  const balances = getBalances(records.customer);
  assertExpectedDeposit(balances, input.expectedDepositIdr);
  const paidIdr = getPaidDeposit(balances);
  if (amountIdr > paidIdr) {
    throw new DomainError(
      "prepaid/payout-exceeds-paid",
      `amountIdr ${amountIdr} exceeds the deposit's paidIdr ${paidIdr}`,
      { paidIdr },
    );
  }

  const change = { id: saveId, kind: "payout", branchId, depositDeltaIdr: -amountIdr, reason };
  const payment = { kind: "refund", method, amountIdr: -amountIdr, reason };
  return planReceipt(records, change, [payment], at);
}

/** Sets the deposit to `paidIdr` plus `bonusIdr`. `records` is `{ business, staff, customer }`. */
export function planDepositAdjustment(records, input, at) {
  const { saveId, branchId, paidIdr, bonusIdr, reason } = input;
  const balances = getBalances(records.customer);
  assertExpectedDeposit(balances, input.expectedDepositIdr);
  const depositDeltaIdr = paidIdr + bonusIdr - balances.depositIdr;
  const bonusDeltaIdr = bonusIdr - balances.bonusIdr;
  assertChanged(depositDeltaIdr !== 0 || bonusDeltaIdr !== 0);

  const change = { id: saveId, kind: "adjustment", branchId, reason };
  return planCorrection(records, { ...change, depositDeltaIdr, bonusDeltaIdr }, at);
}

/** `records` is `{ business, staff, customer, customerPackages }`, with the one package. */
export function planPackageAdjustment(records, input, at) {
  const { saveId, remainingQty, expectedRemainingQty, reason } = input;
  const [storedPackage] = records.customerPackages;
  const { id, name, unit, branchId, remainingQty: storedQty } = storedPackage;
  assertNotVoided(storedPackage);
  if (isExpired(storedPackage, at)) {
    throw new DomainError("prepaid/extend-first", `customer package ${id} has expired`, { name });
  }
  if (storedQty !== expectedRemainingQty) {
    throw new DomainError(
      "prepaid/package-used",
      `remainingQty ${storedQty} differs from expectedRemainingQty ${expectedRemainingQty}`,
      { name, remainingQty: storedQty, quantity: formatQuantity(storedQty, unit) },
    );
  }
  if (remainingQty > 0) assertQuantity(remainingQty, unit);
  assertChanged(remainingQty !== expectedRemainingQty);

  const customerPackage = { ...storedPackage, remainingQty };
  const change = { id: saveId, kind: "adjustment", branchId, reason, customerPackage };
  return planCorrection(records, change, at);
}

/** Also restores the quantity that has expired. `records` is that of `planPackageAdjustment`. */
export function planPackageExtension(records, { saveId, validThrough, reason }, at) {
  const [storedPackage] = records.customerPackages;
  const { branchId, timeZone, expiredQty } = storedPackage;
  assertNotVoided(storedPackage);
  const validity = createValidity(validThrough, timeZone);
  const isLater = storedPackage.validThrough !== null && validThrough > storedPackage.validThrough;
  if (!isLater || isExpired(validity, at)) {
    throw new DomainError(
      "prepaid/extension-too-early",
      `validThrough ${validThrough} is past or not after ${storedPackage.validThrough}`,
    );
  }

  const customerPackage = { ...expireQuantity(storedPackage, -expiredQty), ...validity };
  const change = { id: saveId, kind: "extension", branchId, reason, customerPackage };
  return planCorrection(records, change, at);
}
