import { createBill } from "../../../domain/community/bill.js";
import { createDuesTerms } from "../../../domain/community/billingRun.js";
import { addBill, addOpeningHistory, addPayment } from "../../../domain/community/ledger.js";
import { activateAccount, createMemberAccount } from "../../../domain/community/memberAccount.js";

const CREATED_AT = new Date("2027-01-08T10:00:00+07:00");

export const STAMP = { staffName: "Dewi", at: CREATED_AT };
export const VOID_FIELDS = {
  voidReason: "Salah catat",
  voidedByName: "Dewi",
  voidedAt: CREATED_AT,
};

export function createEmptyLedger(id = "kenanga", businessId = null) {
  const account = createMemberAccount(
    { id, communityId: "jaksel", businessId, joinedAt: CREATED_AT },
    { name: "Kenanga Laundry", ownerName: "", phone: null, isExempt: false },
  );
  return {
    account: activateAccount(account, { memberNumber: 17, joinedAt: CREATED_AT, timeZone: "WIB" }),
    bills: [],
    payments: [],
  };
}

function createDuesBill({ account }, period, amountIdr) {
  const terms = createDuesTerms({ amountIdr, dueDay: 10 }, period);
  return createBill(terms, account, { staffName: "Dewi", createdAt: CREATED_AT });
}

export function addDuesBill(ledger, period, amountIdr = 50000) {
  return addBill(ledger, createDuesBill(ledger, period, amountIdr));
}

/** Adds a bill of Rp50.000 as opening history, with the payment `opening-<memberId>`. */
export function addImportedMonth(ledger, period, paidIdr = 50000) {
  const bill = createDuesBill(ledger, period, 50000);
  const paymentFields = { id: `opening-${ledger.account.id}`, createdAt: CREATED_AT };
  return addOpeningHistory(ledger, [{ bill, paidIdr }], paymentFields);
}

/** Returns a ledger with unpaid bills of Rp50.000 for January and February 2027. */
export function createTwoBillLedger() {
  return addDuesBill(addDuesBill(createEmptyLedger(), "2027-01"), "2027-02");
}

/** Adds the payment `payment-<receiptNumber>`. */
export function addNextPayment(ledger, amountIdr, chosenBillIds) {
  const receiptNumber = ledger.payments.length + 1;
  return addPayment(
    ledger,
    { id: `payment-${receiptNumber}`, receiptNumber, amountIdr },
    chosenBillIds,
  );
}
