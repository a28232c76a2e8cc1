// Random choices for a step, whose `context` is `{ random, store, staff, cashSession, saveId }`.
import { DEPOSIT_METHOD, PAYMENT_METHODS } from "../../../domain/payments/payment.js";
import { getBalances } from "../../../domain/prepaid/balances.js";
import { STAFF } from "./createShop.js";

// Choosing among the newest records makes several corrections meet on the same one.
const RECENT_RECORD_COUNT = 3;

/** Favours one branch and its owner, so that few steps are denied. */
export function pickStaff(random) {
  const role = random.nextBoolean(0.65) ? "owner" : "cashier";
  const [firstStaff, secondStaff] = STAFF.filter((staff) => staff.role === role);
  return random.nextBoolean(0.85) ? firstStaff : secondStaff;
}

export function pickRecord({ random, store }, collectionName, isEligible = () => true) {
  const records = store.listRecords(collectionName).filter(isEligible);
  return random.pickItem(records.slice(-RECENT_RECORD_COUNT));
}

export function pickCustomer(context) {
  return pickRecord(context, "customers", ({ deleted }) => !deleted);
}

/** Returns a part of `amountIdr`, all of it, or more. */
export function pickAmount(random, amountIdr) {
  return random.pickItem([
    random.nextInteger(1, amountIdr),
    amountIdr,
    amountIdr,
    amountIdr + 5000,
  ]);
}

/** Returns the tenders for `balanceIdr`: from the deposit, by another method, both or neither. */
export function pickPayment(random, customer, balanceIdr) {
  const availableIdr = Math.min(getBalances(customer).depositIdr, balanceIdr);
  const depositIdr = random.pickItem([0, availableIdr, Math.floor(availableIdr / 2)]);
  const otherIdr = random.nextBoolean(0.7) ? balanceIdr - depositIdr : 0;
  const tenders = [
    { method: DEPOSIT_METHOD, tenderedIdr: depositIdr },
    {
      method: random.pickItem(PAYMENT_METHODS),
      tenderedIdr: otherIdr && pickAmount(random, otherIdr),
    },
  ];
  return {
    tenders: tenders.filter(({ tenderedIdr }) => tenderedIdr > 0),
    surplusToDeposit: random.nextBoolean(0.5),
  };
}
