import { KILOAN } from "../../support/business.js";
import { createTradingBusiness } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";
import { advanceToStatus } from "../../support/trading.js";

const HOUR_MS = 3_600_000;
const VOUCHER = { name: "Voucher", costPoints: 1000, discountIdr: 5000 };

let business;
let owner;
let cashier;

beforeEach(async () => {
  business = await createTradingBusiness({ maxDiscountPercent: 20 });
  ({ owner, cashier } = business);
});

describe("lines", () => {
  test("an existing line keeps its price, also of an archived service", async () => {
    const orderId = await business.addPaidOrder();
    await business.seed("services/kiloan", { priceIdr: 9000, archived: true });

    expect(await business.editWeight(cashier, orderId, 5)).toEqual({
      code: "TBT-0001",
      totalIdr: 35000,
    });
  });

  test("an added line is priced from the catalog", async () => {
    const orderId = await business.addPaidOrder();
    const lines = [{ serviceId: "bed-cover", measuredQty: 2 }];

    await expect(business.editWeight(cashier, orderId, 5, { lines })).rejects.toMatchObject({
      code: "order/total-changed",
      details: { totalIdr: 70000 },
    });
  });

  test("a change needs a reason", async () => {
    const orderId = await business.addUnpaidOrder();

    await expectRejection(
      business.editWeight(cashier, orderId, 5, { reason: " " }),
      "order/reason-required",
    );
  });

  test("a paid order that grows has a balance again, and loses its points", async () => {
    await business.editWeight(cashier, await business.addPaidOrder(), 5);

    expect(await business.readCustomer()).toMatchObject({
      balanceIdr: 10500,
      points: 0,
      orderCount: 1,
      totalSpendIdr: 35000,
    });
  });

  test("a cashier's total below the paid amount is rejected", async () => {
    await expectRejection(
      business.editWeight(cashier, await business.addPaidOrder(), 3),
      "order/total-below-paid",
    );
  });

  test("an owner's total below the paid amount leaves a refund due", async () => {
    const orderId = await business.addPaidOrder();

    await business.editWeight(owner, orderId, 3);

    expect(await business.readOrder(orderId)).toMatchObject({
      balanceIdr: 0,
      refundDueIdr: 3500,
      pointsEarned: 210,
    });
  });

  test("an item that needs washing cannot join a washed order", async () => {
    const orderId = await business.addUnpaidOrder();
    await advanceToStatus(cashier, orderId, "washed");
    const lines = [
      { serviceId: "kiloan", measuredQty: 3.5 },
      { serviceId: "bed-cover", measuredQty: 1 },
    ];

    await expect(
      business.editWeight(cashier, orderId, 3.5, { lines, expectedTotalIdr: 59500 }),
    ).rejects.toMatchObject({
      code: "order/stage-passed",
      details: { name: "Bed cover" },
    });
  });
});

describe("deductions", () => {
  test("a percentage follows later corrections", async () => {
    const orderId = await business.addUnpaidOrder();
    await business.editWeight(cashier, orderId, 3.5, {
      deductions: { discountPercent: 10 },
      expectedTotalIdr: 22050,
    });

    await business.editWeight(cashier, orderId, 5);

    expect(await business.readOrder(orderId)).toMatchObject({ discountIdr: 3500, totalIdr: 31500 });
  });

  test("a cashier cannot exceed the limit by lowering the weight", async () => {
    const orderId = await business.addUnpaidOrder({ discountIdr: 4900 });

    await expectRejection(business.editWeight(cashier, orderId, 3), "order/discount-exceeds-limit");
  });

  test("replacing points with a reward charges the difference", async () => {
    await business.seed("rewards/voucher", VOUCHER);
    await business.seed(`customers/${business.customerId}`, { points: 1200 });
    const orderId = await business.addUnpaidOrder({ pointsRedeemed: 500 });

    await business.editWeight(cashier, orderId, 3.5, {
      deductions: { rewardId: "voucher" },
      expectedTotalIdr: 19500,
    });

    expect((await business.readCustomer()).points).toBe(200);
  });

  test("the order's own reward keeps its terms", async () => {
    await business.seed("rewards/voucher", VOUCHER);
    await business.seed(`customers/${business.customerId}`, { points: 1000 });
    const orderId = await business.addUnpaidOrder({ rewardId: "voucher" });
    await business.seed("rewards/voucher", { costPoints: 9000, discountIdr: 1 });

    await business.editWeight(cashier, orderId, 5, { deductions: { rewardId: "voucher" } });

    expect(await business.readOrder(orderId)).toMatchObject({
      totalIdr: 30000,
      pointsRedeemed: 1000,
    });
  });

  test("an order cannot redeem the points that it earned", async () => {
    const orderId = await business.addPaidOrder();
    const input = { deductions: { pointsRedeemed: 200 }, expectedTotalIdr: 24300 };

    await expectRejection(business.editWeight(owner, orderId, 3.5, input), "points/insufficient");
  });
});

describe("details", () => {
  test("they change without a reason or a correction", async () => {
    const orderId = await business.addPaidOrder();
    const details = { pieceCount: 12, fragrance: "Sakura", note: "Kemeja dipisah" };

    await business.editWeight(cashier, orderId, 3.5, { details, reason: "" });

    expect(await business.readOrder(orderId)).toMatchObject({ ...details, lastCorrectionId: null });
    expect(await business.readCustomer()).toMatchObject({ lastFragrance: "Sakura", points: 245 });
  });
});

describe("due time", () => {
  const RAPID_INPUT = { lines: [{ serviceId: "kilat", measuredQty: 3.5 }] };

  beforeEach(() => business.seed("services/kilat", { ...KILOAN, turnaroundHours: 6 }));

  async function readTurnaroundHours(orderId) {
    const { dueAt, createdAt } = await business.readOrder(orderId);
    return (dueAt - createdAt) / HOUR_MS;
  }

  test("it follows the lines", async () => {
    const orderId = await business.addUnpaidOrder();

    await business.editWeight(cashier, orderId, 3.5, RAPID_INPUT);

    expect(await readTurnaroundHours(orderId)).toBe(6);
  });

  test("it stays when it was set by hand", async () => {
    const dueAt = new Date("2030-01-01T03:00Z");
    const orderId = await business.addUnpaidOrder({ dueAt });

    await business.editWeight(cashier, orderId, 3.5, RAPID_INPUT);

    expect((await business.readOrder(orderId)).dueAt).toEqual(dueAt);
  });

  test("a null dueAt makes it follow the lines again", async () => {
    const orderId = await business.addUnpaidOrder({ dueAt: new Date("2030-01-01T03:00Z") });

    await business.editWeight(cashier, orderId, 3.5, { dueAt: null });

    expect(await readTurnaroundHours(orderId)).toBe(48);
  });
});

describe("access", () => {
  test("an edit of an earlier revision is rejected with the current total", async () => {
    const orderId = await business.addPaidOrder();
    await business.editWeight(owner, orderId, 4);

    await expect(
      business.editWeight(cashier, orderId, 5, { expectedRevision: 1 }),
    ).rejects.toMatchObject({
      code: "order/revision-changed",
      details: { revision: 2, totalIdr: 28000 },
    });
  });

  test("a cashier of another branch is denied", async () => {
    const otherCashier = await business.addStaff("cashier", { branchId: "depok" });

    await expectRejection(
      business.editWeight(otherCashier, await business.addPaidOrder(), 5),
      "access/branch",
    );
  });

  test("only an owner edits after hand-over", async () => {
    const orderId = await business.addPaidOrder();
    await advanceToStatus(cashier, orderId, "delivered");

    await expectRejection(business.editWeight(cashier, orderId, 5), "order/not-editable");
    expect(await business.editWeight(owner, orderId, 5)).toMatchObject({ totalIdr: 35000 });
  });

  test("a 51st correction is rejected", async () => {
    const orderId = await business.addPaidOrder();
    await business.seed(`orders/${orderId}`, {
      corrections: { ...Array(50).fill({ reason: "" }) },
    });

    await expectRejection(business.editWeight(cashier, orderId, 5), "order/too-many-corrections");
  });
});
