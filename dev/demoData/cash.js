import { getBusinessDate, getPeriodRange } from "../../domain/businessDate.js";
import { formatDropId } from "../../domain/cash/cashDrop.js";
import { calculateExpectedCash, createRemainderClaim } from "../../domain/cash/cashSession.js";
import { planCashMovement } from "../../domain/cash/planCashMovement.js";
import { planCountCorrection } from "../../domain/cash/planCountCorrection.js";
import { planSessionClosing } from "../../domain/cash/planSessionClosing.js";
import { DAY_MS, HOUR_MS } from "../../domain/duration.js";
import { createStaffStamp } from "../../domain/stamp.js";
import { applyWrites } from "./applyWrites.js";
import { addTime } from "./support.js";

const OPENING_SHORTAGE_IDR = 20_000;
const MISCOUNT_IDR = 50_000;

function getCashier({ staffId, staffName }) {
  return { id: staffId, name: staffName };
}

function closeSession(records, random, cashSession, { remainderIdr, miscountIdr, now }) {
  const varianceIdr = random.nextBoolean(0.1) ? random.pickItem([-5000, -2000, -500, 1000]) : 0;
  const closingCountIdr = calculateExpectedCash(cashSession) + varianceIdr - miscountIdr;
  const { start } = getPeriodRange(getBusinessDate(cashSession.openedAt, "WIB"), "WIB");
  const isOpenedLate = cashSession.openedAt - start > 20 * HOUR_MS;
  const at = addTime(start, Math.min(isOpenedLate ? DAY_MS - 1 : 21 * HOUR_MS, now - start));
  const closing = {
    closingCountIdr,
    remainderIdr: Math.min(remainderIdr, closingCountIdr),
    closingNote: varianceIdr < 0 ? "Salah memberi kembalian" : "",
  };
  applyWrites(
    records,
    planSessionClosing({ cashSession, staff: getCashier(cashSession) }, closing, at),
  );
}

function claimRemainder(records, cashSession) {
  const remainder = [...records.cashRemainders.values()].find(
    ({ branchId }) => branchId === cashSession.branchId,
  );
  if (!remainder) return;
  cashSession.claimedRemainder = createRemainderClaim(remainder);
  records.cashRemainders.delete(remainder.id);
}

function confirmClosingDrop(records, cashSession, owner) {
  const cashDrop = records.cashDrops.get(formatDropId("closing", cashSession.id));
  if (!cashDrop) return;
  const resolution = { ...createStaffStamp(owner, cashDrop.createdAt), reason: "" };
  Object.assign(cashDrop, { status: "confirmed", receivedIdr: cashDrop.amountIdr, resolution });
}

function correctMiscount(records, cashSession, owner) {
  const { id, closingCountIdr, closedAt } = cashSession;
  const sessionRecords = {
    staff: { ...owner, role: "owner" },
    cashSession,
    correction: null,
    closingDrop: records.cashDrops.get(formatDropId("closing", id)) ?? null,
    remainder: records.cashRemainders.get(id),
  };
  const input = {
    field: "closingCountIdr",
    expectedIdr: closingCountIdr,
    amountIdr: closingCountIdr + MISCOUNT_IDR,
    reason: "Satu lembar terselip",
  };
  applyWrites(records, planCountCorrection(sessionRecords, input, { sourceId: id, at: closedAt }));
}

function addCashOut(records, cashSession, at) {
  const input = { saveId: "cash-out", amountIdr: -50_000, reason: "Tukar uang receh" };
  applyWrites(
    records,
    planCashMovement({ cashSession, staff: getCashier(cashSession) }, input, at),
  );
}

/**
 * Closes every session but the two `openSessions`, and passes each remainder on. The first of them
 * opens short, after a corrected count and a pending drop, and the second has a cash-out.
 */
export function closeEarlierSessions(records, random, { openSessions, owner, now }) {
  const cashSessions = [...records.cashSessions.values()].sort(
    (first, second) => first.openedAt - second.openedAt,
  );
  const unconfirmedSession = cashSessions
    .filter(({ branchId }) => branchId === openSessions[0].branchId)
    .at(-2);

  for (const cashSession of cashSessions) {
    claimRemainder(records, cashSession);
    if (openSessions.includes(cashSession)) continue;
    const isUnconfirmed = cashSession === unconfirmedSession;
    const remainderIdr = cashSession.openingIdr + (isUnconfirmed ? OPENING_SHORTAGE_IDR : 0);
    const miscountIdr = isUnconfirmed ? MISCOUNT_IDR : 0;
    closeSession(records, random, cashSession, { remainderIdr, miscountIdr, now });
    if (isUnconfirmed) correctMiscount(records, cashSession, owner);
    else confirmClosingDrop(records, cashSession, owner);
  }
  addCashOut(records, openSessions[1], now);
}
