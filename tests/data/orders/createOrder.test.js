import { createOrder } from "../../../data/orders/commands.js";
import { discardSave } from "../../../data/saves/commands.js";
import { HOUR_MS } from "../../../domain/duration.js";
import { createTestBusiness } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";
import { addCashSession, addCustomer, createOrderInput } from "../../support/trading.js";

const LINE = { serviceId: "kiloan", measuredQty: 3.5 };
const CASH = { method: "cash", tenderedIdr: 50000 };

let business;
let cashier;
let sessionId;
let customerId;

async function setUpBusiness() {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier);
  customerId = await addCustomer(cashier);
  await business.seed(`customers/${customerId}`, { points: 2500 });
}

function sendOrder(fields, client = cashier) {
  return createOrder(client, createOrderInput({ customerId, sessionId, ...fields }));
}

describe("a stored order", () => {
  beforeEach(setUpBusiness);

  test("has the catalog's terms, and a due time from the server's clock", async () => {
    const { orderId } = await sendOrder();

    const order = await business.read(`orders/${orderId}`);
    expect(order.lines).toMatchObject([{ name: "Kiloan", unitPriceIdr: 7000, subtotalIdr: 24500 }]);
    expect((order.dueAt - order.createdAt) / HOUR_MS).toBe(48);
  });

  test("keeps a chosen due time", async () => {
    const dueAt = new Date(Date.now() + HOUR_MS);

    const { orderId } = await sendOrder({ dueAt: dueAt.toISOString() });

    expect((await business.read(`orders/${orderId}`)).dueAt).toEqual(dueAt);
  });

  test("adds its balance, less redeemed points, to the customer's", async () => {
    await sendOrder({ pointsRedeemed: 2000, expectedTotalIdr: 22500 });

    expect(await business.read(`customers/${customerId}`)).toMatchObject({
      balanceIdr: 22500,
      branchBalancesIdr: { tebet: 22500 },
      points: 500,
    });
  });

  test("lists each tender in its first revision, and gives change from the cash", async () => {
    const tenders = [CASH, { method: "qris", tenderedIdr: 10000 }];

    const { changeIdr } = await sendOrder({ saveId: "split", tenders });

    expect(changeIdr).toBe(35500);
    expect(await business.read("orders/split")).toMatchObject({
      revision: 1,
      revisionPaymentIds: ["split-1", "split-2"],
      pointsEarned: 245,
    });
    expect(await business.read(`cashSessions/${sessionId}`)).toMatchObject({
      paymentTotalsIdr: { cash: 14500, qris: 10000 },
      paymentCounts: { cash: 1, qris: 1 },
    });
  });

  test("is stored once when its request arrives three times at once", async () => {
    const fields = {
      saveId: "sale",
      pointsRedeemed: 2500,
      expectedTotalIdr: 22000,
      tenders: [CASH],
    };

    const results = await Promise.all([sendOrder(fields), sendOrder(fields), sendOrder(fields)]);

    const expectedResult = { orderId: "sale", code: "TBT-0001", totalIdr: 22000, changeIdr: 28000 };
    expect(results).toEqual([expectedResult, expectedResult, expectedResult]);
    expect(await business.list("payments")).toHaveLength(1);
  });

  test("has a consecutive code among 20 simultaneous sales", async () => {
    const results = await Promise.all(
      Array.from({ length: 20 }, () => sendOrder({ tenders: [CASH] })),
    );

    const codes = [...new Set(results.map(({ code }) => code))].sort();
    expect([codes.length, codes[0], codes.at(-1)]).toEqual([20, "TBT-0001", "TBT-0020"]);
    expect((await business.read(`cashSessions/${sessionId}`)).paymentTotalsIdr.cash).toBe(490000);
  });

  test("is the only one of two branches' to redeem the same points", async () => {
    const fields = { pointsRedeemed: 2000, expectedTotalIdr: 22500 };

    const results = await Promise.allSettled([
      sendOrder(fields),
      sendOrder({ ...fields, branchId: "depok" }, business.owner),
    ]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["points/insufficient"]);
    expect((await business.read(`customers/${customerId}`)).points).toBe(500);
  });

  test.each([
    [411, "TBT-0412"],
    [9999, "TBT-10000"],
  ])("continues from number %i with code %s", async (lastNumber, expectedCode) => {
    await business.seed("orderCounters/tebet", { lastNumber });

    expect((await sendOrder()).code).toBe(expectedCode);
  });

  test("can have 50 lines, a discount and a reward", async () => {
    await business.seed("rewards/voucher", {
      name: "Voucher",
      costPoints: 2000,
      discountIdr: 5000,
    });

    const { orderId } = await sendOrder({
      lines: Array(50).fill(LINE),
      discountIdr: 20000,
      rewardId: "voucher",
      expectedTotalIdr: 1200000,
      tenders: [{ method: "cash", tenderedIdr: 2000000 }],
    });

    expect(await business.read(`orders/${orderId}`)).toMatchObject({
      balanceIdr: 0,
      pointsRedeemed: 2000,
      pointsEarned: 12000,
    });
  });
});

describe("a rejected order", () => {
  beforeAll(async () => {
    await setUpBusiness();
    await business.seed("services/archived", { name: "Jas", archived: true });
  });

  test("reports the limit for a cashier's discount above it", async () => {
    await business.seed("", { maxDiscountPercent: 20 });

    await expect(sendOrder({ discountIdr: 4901, expectedTotalIdr: 19599 })).rejects.toMatchObject({
      code: "order/discount-exceeds-limit",
      details: { limitIdr: 4900 },
    });
  });

  test("reports a reward's new cost, although the total is the same", async () => {
    await business.seed("rewards/bag", { name: "Tas", costPoints: 2400, discountIdr: 0 });
    const expectedReward = { costPoints: 2000, discountIdr: 0 };

    await expect(sendOrder({ rewardId: "bag", expectedReward })).rejects.toMatchObject({
      code: "order/reward-changed",
      details: { reward: { costPoints: 2400 } },
    });
  });

  test("reports the catalog's total for a forged one", async () => {
    const request = sendOrder({ lines: [{ ...LINE, measuredQty: 10 }], expectedTotalIdr: 1000 });

    await expect(request).rejects.toMatchObject({
      code: "order/total-changed",
      details: { totalIdr: 70000, lines: [{ unitPriceIdr: 7000 }] },
    });
  });

  test.each([
    ["a price in a line", { lines: [{ ...LINE, unitPriceIdr: 100 }] }, "input/invalid"],
    ["a 900 KB line", { lines: [{ ...LINE, name: "x".repeat(900_000) }] }, "input/invalid"],
    ["a null line", { lines: [LINE, null] }, "input/invalid"],
    ["51 lines", { lines: Array(51).fill(LINE) }, "order/too-many-lines"],
    ["an unknown service", { lines: [{ ...LINE, serviceId: "x" }] }, "order/service-not-found"],
    [
      "an archived service",
      { lines: [{ ...LINE, serviceId: "archived" }] },
      "order/service-unavailable",
    ],
    ["a negative quantity", { lines: [{ ...LINE, measuredQty: -1 }] }, "quantity/not-positive"],
    ["a long note", { note: "x".repeat(501) }, "field/note-too-long"],
    ["a due time in year 0", { dueAt: "0000-01-01T00:00:00Z" }, "input/invalid"],
    ["an unknown customer", { customerId: "x" }, "customer/not-found"],
    ["an unknown reward", { rewardId: "x" }, "points/reward-not-found"],
    ["too many points", { pointsRedeemed: 2501, expectedTotalIdr: 21999 }, "points/insufficient"],
    ["a repeated method", { tenders: [CASH, CASH] }, "input/invalid"],
    ["a tender without a session", { tenders: [CASH], sessionId: null }, "cash-session/not-open"],
    ["another branch", { branchId: "depok" }, "access/branch"],
  ])("stores nothing for %s", async (_, fields, expectedCode) => {
    await expectRejection(sendOrder(fields), expectedCode);

    expect(await business.list("orders")).toEqual([]);
  });

  test.each([
    ["operator", {}, "access/role"],
    ["driver", {}, "access/role"],
    ["cashier", { active: false }, "access/denied"],
  ])("comes from a %s with %j", async (role, staffFields, expectedCode) => {
    await expectRejection(sendOrder({}, await business.addStaff(role, staffFields)), expectedCode);
  });

  test("pays into another staff member's session", async () => {
    await expectRejection(sendOrder({ tenders: [CASH] }, business.owner), "cash-session/not-open");
  });

  test("arrives after its save was discarded", async () => {
    const input = createOrderInput({ customerId });
    await discardSave(cashier, { operation: "createOrder", saveId: input.saveId });

    await expectRejection(createOrder(cashier, input), "save/discarded");
  });
});
