import {
  getPayslipDraft,
  giveCashAdvance,
  payPayslip,
  savePieceRates,
  saveWageBase,
} from "../../data/wages/commands.js";
import { INITIAL_SHIFT_FIELDS } from "../../domain/attendance/attendance.js";
import { listPeriods } from "../../domain/dateRange.js";
import { createOrderLine } from "../../domain/orders/orderPricing.js";
import { createWorkCredit } from "../../domain/orders/workCredits.js";
import { createStaffStamp } from "../../domain/stamp.js";
import { KILOAN, TEBET } from "./business.js";
import { createId } from "./clients.js";
import { seedDocuments } from "./database.js";
import { addOrder } from "./trading.js";

export const JOINED_AT = new Date("2020-01-01T00:00Z");
const NOVEMBER = { firstDate: "2025-11-01", lastDate: "2025-11-30" };

/** Stores a shift from 08:00 to 16:00 WIB on each of `dates`. Its id is its date. */
export function seedShifts(business, { staff }, dates, fields) {
  const createShift = (date) => ({
    ...INITIAL_SHIFT_FIELDS,
    ...createStaffStamp(staff, new Date(`${date}T08:00+07:00`)),
    kind: "in",
    branchId: TEBET.id,
    distanceM: 10,
    clockOut: { at: new Date(`${date}T16:00+07:00`), distanceM: 10 },
    ...fields,
  });
  return seedDocuments(
    Object.fromEntries(
      dates.map((date) => [`${business.path}/attendance/${date}`, createShift(date)]),
    ),
  );
}

/** Returns the id of a new order whose `task` is credited to `worker` on 10 November 2025. */
export async function addWork(business, worker, { task = "ironing", qty, unit = "kg" }) {
  const { orderId } = await addOrder(business.owner, {
    lines: [createOrderLine({ ...KILOAN, unit }, qty)],
  });
  const credit = createWorkCredit(worker.staff, TEBET.id, new Date("2025-11-10T03:00Z"));
  await business.seed(`orders/${orderId}`, { workCredits: { [task]: credit } });
  return orderId;
}

export async function addAdvance({ owner }, worker, amountIdr) {
  const saveId = createId();
  await giveCashAdvance(owner, {
    saveId,
    staffId: worker.userId,
    amountIdr,
    earlierDate: "2025-11-12",
    expenseNote: "Kasbon",
  });
  return saveId;
}

export async function readDraft(client, worker, month = "2025-11") {
  return (await getPayslipDraft(client, { staffId: worker.userId, month })).draft;
}

export function createPaymentInput({ staffId, firstDate, lastDate, netIdr, carryOverIdr }) {
  return {
    saveId: createId(),
    staffId,
    range: { firstDate, lastDate },
    expectedNetIdr: netIdr,
    expectedCarryOverIdr: carryOverIdr,
    expenseNote: "Gaji",
  };
}

/** Pays the draft of `month`, and returns the payslip's id. */
export async function payMonth({ owner }, worker, month) {
  const draft = await readDraft(owner, worker, month);
  return (await payPayslip(owner, createPaymentInput(draft))).payslipId;
}

/** Gives `worker` Rp50.000 a day, and `dayCount` shifts from 1 November 2025. */
export async function seedDailyWage(business, worker, dayCount) {
  await saveWageBase(business.owner, { staffId: worker.userId, kind: "daily", amountIdr: 50000 });
  await seedShifts(business, worker, listPeriods(NOVEMBER, "day").slice(0, dayCount));
}

/** Gives `worker` a November that earns Rp2.462.500. */
export async function seedFullMonth(business, worker) {
  await savePieceRates(business.owner, {
    ratesIdr: { washing_kg: 300, ironing_kg: 1000, ironing_pcs: 2000 },
  });
  await seedDailyWage(business, worker, 26);
  await addWork(business, worker, { task: "washing", qty: 840 });
  await addWork(business, worker, { qty: 812.5 });
  await addWork(business, worker, { qty: 49, unit: "pcs" });
}

export async function listSalaryAmounts(business) {
  const expenses = await business.list("expenses");
  return expenses
    .filter(({ category, voided }) => category === "salary" && !voided)
    .map(({ amountIdr }) => amountIdr)
    .sort((first, second) => first - second);
}
