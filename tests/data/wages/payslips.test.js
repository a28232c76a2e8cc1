import { addShift, editShift, voidShift } from "../../../data/attendance/attendance.js";
import { voidExpense } from "../../../data/expenses/commands.js";
import {
  addPayAdjustment,
  listPayslipDrafts,
  payPayslip,
  reassignWork,
  removePayAdjustment,
  savePieceRates,
  saveWageBase,
  voidPayslip,
} from "../../../data/wages/commands.js";
import { createTestBusiness, TEBET } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { expectRejection } from "../../support/errors.js";
import { payAndCountReads } from "../../support/payslipReads.js";
import {
  addAdvance,
  addWork,
  createPaymentInput,
  JOINED_AT,
  listSalaryAmounts,
  payMonth,
  readDraft,
  seedDailyWage,
  seedShifts,
} from "../../support/wages.js";

const reason = "Salah catat";
let business;
let owner;
let joko;

beforeEach(async () => {
  business = await createTestBusiness({
    branches: [TEBET, { ...TEBET, id: "jayapura", codePrefix: "JYP", timeZone: "WIT" }],
  });
  owner = business.owner;
  joko = await business.addStaff("operator", { createdAt: JOINED_AT });
  await seedDailyWage(business, joko, 3);
});

describe("payPayslip", () => {
  test("stores one expense for a repeated save", async () => {
    const input = createPaymentInput(await readDraft(owner, joko));

    const results = [await payPayslip(owner, input), await payPayslip(owner, input)];

    expect(results).toEqual([{ payslipId: input.saveId }, { payslipId: input.saveId }]);
    expect(await listSalaryAmounts(business)).toEqual([150000]);
  });

  test("rejects a range that shares one day with a paid payslip", async () => {
    const draft = await readDraft(owner, joko);
    await payMonth(business, joko);

    const input = createPaymentInput({ ...draft, firstDate: "2025-11-30", lastDate: "2025-12-05" });

    await expectRejection(payPayslip(owner, input), "wages/overlap");
  });

  test("pays once when two devices pay the same range concurrently", async () => {
    const draft = await readDraft(owner, joko);

    const results = await Promise.allSettled(
      [draft, draft].map(createPaymentInput).map((input) => payPayslip(owner, input)),
    );

    expect(results.map((result) => result.reason?.code ?? "paid").sort()).toEqual([
      "paid",
      "wages/overlap",
    ]);
    expect(await listSalaryAmounts(business)).toEqual([150000]);
  });

  test("rejects an amount that changed after it was shown", async () => {
    const input = createPaymentInput(await readDraft(owner, joko));
    await seedShifts(business, joko, ["2025-11-20"]);

    await expectRejection(payPayslip(owner, input), "wages/amount-changed");
    expect(await business.list("payslips")).toEqual([]);
  });
});

test("drafting and paying 30 shifts and an advance takes 82 reads", async () => {
  await seedDailyWage(business, joko, 30);
  await addAdvance(business, joko, 20000);

  expect(await payAndCountReads(owner, joko.userId, "2025-11")).toBe(82);
});

describe("attendance", () => {
  const createTimes = (date) => ({
    at: `${date}T17:00:00+07:00`,
    clockOutAt: `${date}T20:00:00+07:00`,
  });
  const createCorrection = () => ({
    correctionId: createId(),
    shiftId: "2025-11-02",
    expectedCorrectionCount: 0,
    reason,
  });
  const addEveningShift = (date) =>
    addShift(owner, {
      shiftId: createId(),
      staffId: joko.userId,
      times: createTimes(date),
      reason,
    });

  test("counts two shifts on one date as one day", async () => {
    await addEveningShift("2025-11-02");

    expect((await readDraft(owner, joko)).netIdr).toBe(150000);
  });

  test("dates a shift in the time zone of its branch", async () => {
    await seedShifts(business, joko, ["2025-12-01"], {
      branchId: "jayapura",
      at: new Date("2025-12-01T00:30+09:00"),
    });

    expect((await readDraft(owner, joko)).netIdr).toBe(150000);
    expect((await readDraft(owner, joko, "2025-12")).netIdr).toBe(50000);
  });

  test("pays a shift that is added after payment at the frozen rate", async () => {
    await payMonth(business, joko);
    await saveWageBase(owner, { staffId: joko.userId, kind: "daily", amountIdr: 70000 });

    await addEveningShift("2025-11-20");

    expect((await readDraft(owner, joko, "2025-12")).corrections).toMatchObject([
      { firstDate: "2025-11-20", amountIdr: 50000 },
    ]);
  });

  test("deducts a shift that is voided after payment", async () => {
    await payMonth(business, joko);

    await voidShift(owner, createCorrection());

    expect(await readDraft(owner, joko, "2025-12")).toMatchObject({
      netIdr: 0,
      carryOverIdr: 50000,
    });
  });

  test("does not pay a shift again when it moves out of a paid period", async () => {
    await payMonth(business, joko);

    await editShift(owner, { ...createCorrection(), times: createTimes("2025-12-02") });

    expect(await readDraft(owner, joko, "2025-12")).toMatchObject({
      lines: [{ amountIdr: 50000 }],
      netIdr: 0,
      carryOverIdr: 0,
    });
  });
});

describe("an advance", () => {
  test("above the pay books no second expense, and carries the excess over", async () => {
    await addAdvance(business, joko, 200000);

    await payMonth(business, joko);

    expect(await listSalaryAmounts(business)).toEqual([200000]);
    expect((await readDraft(owner, joko, "2025-12")).entries).toMatchObject([
      { kind: "carryOver", amountIdr: -50000 },
    ]);
  });

  test("is not deducted once its expense is voided", async () => {
    const expenseId = await addAdvance(business, joko, 20000);

    await voidExpense(owner, { expenseId, reason });

    expect((await readDraft(owner, joko)).netIdr).toBe(150000);
  });
});

describe("voidPayslip", () => {
  test("is the only way to void the payslip's expense", async () => {
    const payslipId = await payMonth(business, joko);

    await expectRejection(
      voidExpense(owner, { expenseId: payslipId, reason }),
      "expense/not-voidable",
    );
  });

  test("must precede the void of an advance that the payslip deducted", async () => {
    const advanceId = await addAdvance(business, joko, 20000);
    await payMonth(business, joko);

    await expectRejection(
      voidExpense(owner, { expenseId: advanceId, reason }),
      "expense/not-voidable",
    );
  });

  test("restores the draft and voids the expense, also when repeated", async () => {
    const advanceId = await addAdvance(business, joko, 20000);
    const draft = await readDraft(owner, joko);
    const payslipId = await payMonth(business, joko);

    await voidPayslip(owner, { payslipId, reason });
    await voidPayslip(owner, { payslipId, reason });

    expect(await readDraft(owner, joko)).toEqual(draft);
    expect(await listSalaryAmounts(business)).toEqual([20000]);
    expect((await business.read(`expenses/${advanceId}`)).payslipId).toBeNull();
  });

  test("rejects a payslip that a later one follows", async () => {
    const payslipId = await payMonth(business, joko);
    await seedShifts(business, joko, ["2025-12-01"]);
    await payMonth(business, joko, "2025-12");

    await expectRejection(voidPayslip(owner, { payslipId, reason }), "wages/not-latest");
  });
});

test("removePayAdjustment rejects a paid bonus", async () => {
  const staffId = joko.userId;
  const saveId = createId();
  await addPayAdjustment(owner, {
    saveId,
    staffId,
    kind: "bonus",
    amountIdr: 5000,
    note: "Rajin",
    date: "2025-11-01",
  });
  await payMonth(business, joko);

  await expectRejection(
    removePayAdjustment(owner, { staffId, entryId: saveId }),
    "wages/adjustment-missing",
  );
});

test("removePayAdjustment rejects an advance", async () => {
  const advanceId = await addAdvance(business, joko, 20000);

  await expectRejection(
    removePayAdjustment(owner, { staffId: joko.userId, entryId: advanceId }),
    "wages/adjustment-missing",
  );
});

test("savePieceRates keeps other rates, and lists the stages that have one", async () => {
  await savePieceRates(owner, { ratesIdr: { washing_kg: 300, ironing_pcs: 2000 } });
  await savePieceRates(owner, { ratesIdr: { washing_kg: 0, delivery: 5000 } });

  expect((await business.read("")).pieceRateStages).toEqual(["ironing"]);
});

test("reassignWork rejects a task that another device has reassigned", async () => {
  const sari = await business.addStaff("cashier");
  const input = {
    orderId: await addWork(business, joko, { qty: 4 }),
    task: "ironing",
    expectedStaffId: joko.userId,
  };
  await reassignWork(owner, { ...input, staffId: sari.userId });

  await expectRejection(
    reassignWork(owner, { ...input, staffId: owner.userId }),
    "wages/credit-changed",
  );
  expect(await business.list("auditEvents")).toMatchObject([
    { kind: "workReassignment", reason: "Joko → Sari" },
  ]);
});

test("listPayslipDrafts lists deactivated staff only in a month that they worked", async () => {
  await business.seed(`staff/${joko.userId}`, { active: false });

  expect(await listPayslipDrafts(owner, { month: "2025-11" })).toMatchObject({
    drafts: [{ staffName: "Joko" }],
  });
  expect(await listPayslipDrafts(owner, { month: "2025-12" })).toEqual({ drafts: [] });
});

test("the monthly base of deactivated staff ends on their last day", async () => {
  await saveWageBase(owner, { staffId: joko.userId, kind: "monthly", amountIdr: 3100000 });
  await business.seed(`staff/${joko.userId}`, {
    active: false,
    deactivatedAt: new Date("2025-12-05T06:00+07:00"),
  });

  expect(await listPayslipDrafts(owner, { month: "2025-12" })).toMatchObject({
    drafts: [{ lastDate: "2025-12-05", netIdr: 500000 }],
  });
  expect(await listPayslipDrafts(owner, { month: "2026-01" })).toEqual({ drafts: [] });
});
