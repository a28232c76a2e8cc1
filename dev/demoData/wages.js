import { FieldValue } from "firebase-admin/firestore";
import { getBusinessMonth, getNoon, shiftPeriod } from "../../domain/businessDate.js";
import { getMonthRange } from "../../domain/dateRange.js";
import { toRecord } from "../../domain/record.js";
import { calculateSummaries } from "../../domain/reports/calculateSummaries.js";
import { mapTotals } from "../../domain/reports/totals.js";
import { getBusinessReference } from "../../functions/src/shared/firebase.js";
import * as operations from "../../functions/src/wages/operations.js";
import { BUSINESSES } from "./catalog.js";

const [{ id: businessId, branches }] = BUSINESSES;
const OWNER_AUTH = { uid: "owner", token: {} };
const RATES_IDR = { washing_kg: 300, ironing_kg: 500, ironing_pcs: 1000, delivery: 4000 };
const BASES = {
  cashier: { kind: "monthly", amountIdr: 2_200_000 },
  "cashier-depok": { kind: "monthly", amountIdr: 1_200_000 },
  "cashier-bekasi": { kind: "monthly", amountIdr: 1_200_000 },
  ironer: { kind: "monthly", amountIdr: 1_800_000 },
  operator: { kind: "daily", amountIdr: 50_000 },
  "driver-2": { kind: "monthly", amountIdr: 1_500_000 },
  driver: { kind: "daily", amountIdr: 60_000 },
};
const PAID_STAFF_IDS = ["cashier", "driver"];

function getReference(collection, id) {
  return getBusinessReference(businessId).collection(collection).doc(id);
}

/** Pays `month`, dates the payment `paidAt`, and returns the id of its expense. */
async function payMonth(staffId, month, paidAt) {
  const range = getMonthRange(month);
  const { draft } = await operations.getPayslipDraft(OWNER_AUTH, { staffId, month, range });
  const { payslipId } = await operations.payPayslip(OWNER_AUTH, {
    saveId: `payslip-${staffId}`,
    staffId,
    range,
    expectedNetIdr: draft.netIdr,
    expectedCarryOverIdr: 0,
    expenseNote: `Gaji ${draft.staffName}`,
  });
  await getReference("payslips", payslipId).update({ "paid.at": paidAt });
  await getReference("expenses", payslipId).update({ date: paidAt, createdAt: paidAt });
  return payslipId;
}

async function summarizeExpenses(expenseIds) {
  const snapshots = await Promise.all(expenseIds.map((id) => getReference("expenses", id).get()));
  const summaries = calculateSummaries({
    branches,
    transfers: [],
    expenses: snapshots.map(toRecord),
  });
  await Promise.all(
    summaries.map(({ id, totals, ...fields }) =>
      getReference("summaries", id).set(
        { ...fields, totals: mapTotals(totals, FieldValue.increment) },
        { merge: true },
      ),
    ),
  );
}

/** Sets rates, and pays last month to two staff. The summaries and attendance must be stored. */
export async function seedWages({ now }) {
  const currentMonth = getBusinessMonth(now, "WIB");
  const month = shiftPeriod(currentMonth, -1);
  const paidAt = new Date(Math.min(getNoon(`${currentMonth}-01`, "WIB"), now));
  const advanceId = "advance-operator";

  await operations.savePieceRates(OWNER_AUTH, { ratesIdr: RATES_IDR });
  await Promise.all(
    Object.entries(BASES).map(([staffId, base]) =>
      operations.saveWageBase(OWNER_AUTH, { staffId, ...base }),
    ),
  );
  await operations.giveCashAdvance(OWNER_AUTH, {
    saveId: advanceId,
    staffId: "operator",
    amountIdr: 200_000,
    earlierDate: `${month}-12`,
    expenseNote: "Kasbon Joko Susilo",
  });
  const expenseIds = await Promise.all(
    PAID_STAFF_IDS.map((staffId) => payMonth(staffId, month, paidAt)),
  );
  await summarizeExpenses([advanceId, ...expenseIds]);
}
