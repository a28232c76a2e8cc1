import {
  completeDelivery,
  correctDriverCash,
  startDelivery,
} from "../../../data/deliveries/commands.js";
import { queryHeldCash, queryOwnHeldCash } from "../../../data/deliveries/queries.js";
import { writeOffOrder } from "../../../data/orders/commands.js";
import { createId } from "../../support/clients.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { acceptCash, addDelivery, finishDelivery } from "../../support/deliveries.js";
import { expectRejection } from "../../support/errors.js";
import { listFieldValues } from "../../support/queries.js";
import { addCashSession, addPayment } from "../../support/trading.js";

let business;
let cashier;
let driver;
let sessionId;
let orderId;
let deliveryId;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ cashier, sessionId } = business);
  driver = await business.addStaff("driver");
  ({ orderId, deliveryId } = await addDelivery(cashier, {
    driver,
    customerId: business.customerId,
  }));
});

function acceptHeldCash(fields) {
  return acceptCash(cashier, { sessionId, deliveryIds: [deliveryId], ...fields });
}

async function expectOrder(expectedFields) {
  expect(await business.readOrder(orderId)).toMatchObject(expectedFields);
}

test("a driver cannot record more than the balance", async () => {
  await expectRejection(finishDelivery(driver, deliveryId, 25000), "delivery/cash-exceeds-balance");
});

test("a repeated completion records the cash once", async () => {
  const input = { saveId: createId(), deliveryId, collectedIdr: 10000 };
  await startDelivery(driver, { deliveryId });

  await Promise.all([completeDelivery(driver, input), completeDelivery(driver, input)]);

  await expectOrder({ driverHeldIdr: 10000, balanceIdr: 14500 });
});

describe("with part of the total held", () => {
  beforeEach(() => finishDelivery(driver, deliveryId, 10000));

  test("a payment takes only the rest, and earns no points yet", async () => {
    const { changeIdr } = await addPayment(cashier, { orderId, sessionId });

    expect(changeIdr).toBe(10000);
    await expectOrder({ paidIdr: 14500, balanceIdr: 0, pointsEarned: 0 });
  });

  test("a write-off covers only the rest", async () => {
    await runCorrection(writeOffOrder, business.owner, { orderId, expectedBalanceIdr: 14500 });

    await acceptHeldCash({ expectedHeldIdr: 10000 });

    await expectOrder({ paidIdr: 10000, writtenOffIdr: 14500, pointsEarned: 100 });
  });
});

describe("with the whole total held", () => {
  beforeEach(() => finishDelivery(driver, deliveryId, 24500));

  test("the customer owes nothing, and no payment exists", async () => {
    await expectOrder({ driverHeldIdr: 24500, paidIdr: 0, balanceIdr: 0, hasBalance: false });
    expect(await business.readCustomer()).toMatchObject({ balanceIdr: 0, points: 0 });
    expect(await business.list("payments")).toEqual([]);
  });

  test("the driver, the branch and the owner list it", async () => {
    const queries = [
      queryOwnHeldCash(driver),
      queryHeldCash(cashier, { branchId: "tebet", maxCount: 10 }),
      queryHeldCash(business.owner, { branchId: null, maxCount: 10 }),
    ];

    const amounts = await Promise.all(queries.map((query) => listFieldValues(query, "heldIdr")));

    expect(amounts).toEqual([[24500], [24500], [24500]]);
  });

  test("acceptance pays each order in the cashier's session", async () => {
    const other = await addDelivery(cashier, { driver, customerId: business.customerId });
    await finishDelivery(driver, other.deliveryId, 24500);

    await acceptHeldCash({ deliveryIds: [deliveryId, other.deliveryId], expectedHeldIdr: 49000 });

    await expectOrder({ driverHeldIdr: 0, paidIdr: 24500, balanceIdr: 0 });
    expect(await business.readCustomer()).toMatchObject({ balanceIdr: 0, points: 490 });
    expect(await business.readExpectedCash()).toBe(149000);
  });

  test("a shortfall is a cash-out that names the driver", async () => {
    await acceptHeldCash({ receivedIdr: 20000 });

    await expectOrder({ paidIdr: 24500, balanceIdr: 0 });
    expect(await business.list("cashMovements")).toMatchObject([
      { amountIdr: -4500, reason: "", driverName: "Agus" },
    ]);
    expect(await business.readExpectedCash()).toBe(120000);
  });

  test("a shortfall is an audit event that names the driver", async () => {
    await acceptHeldCash({ receivedIdr: 20000 });

    expect(await business.list("auditEvents")).toMatchObject([
      { kind: "driverShortfall", group: "cashOut", amountIdr: 4500, subject: "Agus", reason: "" },
    ]);
  });

  test("more than the held amount is rejected", async () => {
    await expectRejection(acceptHeldCash({ receivedIdr: 25000 }), "delivery/cash-surplus");
  });

  test("of two concurrent acceptances, one is stored", async () => {
    const results = await Promise.allSettled([acceptHeldCash(), acceptHeldCash()]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["delivery/cash-changed"]);
    expect(await business.readExpectedCash()).toBe(124500);
  });

  test("another branch's cashier cannot accept it", async () => {
    const depokCashier = await business.addStaff("cashier", { branchId: "depok" });
    const input = { sessionId: await addCashSession(depokCashier), deliveryIds: [deliveryId] };

    await expectRejection(acceptCash(depokCashier, input), "access/branch");
  });

  test("a correction restores the balance, with an audit event", async () => {
    await runCorrection(correctDriverCash, cashier, {
      deliveryId,
      expectedHeldIdr: 24500,
      heldIdr: 4500,
    });

    await expectOrder({ driverHeldIdr: 4500, balanceIdr: 20000 });
    expect(await business.list("auditEvents")).toMatchObject([
      { kind: "driverCashCorrection", amountIdr: -20000 },
    ]);
  });

  test("the driver cannot correct it", async () => {
    const input = { deliveryId, expectedHeldIdr: 24500, heldIdr: 0 };

    await expectRejection(runCorrection(correctDriverCash, driver, input), "access/role");
  });

  test("a cashier cannot edit the total below it", async () => {
    await expectRejection(business.editWeight(cashier, orderId, 3), "order/total-below-paid");
  });

  test.each([
    ["a larger edit", () => business.editWeight(cashier, orderId, 5), { balanceIdr: 10500 }],
    [
      "a smaller edit",
      () => business.editWeight(business.owner, orderId, 3),
      { refundDueIdr: 3500 },
    ],
    ["a cancellation", () => business.cancelOrder(orderId), { refundDueIdr: 24500 }],
    ["a transfer", () => business.transferToDepok(orderId), { branchId: "depok", balanceIdr: 0 }],
    [
      "the driver's deactivation",
      () => business.seed(`staff/${driver.userId}`, { active: false }),
      { balanceIdr: 0 },
    ],
  ])("it is accepted in full after %s", async (_, applyChange, expectedFields) => {
    await applyChange();

    await acceptHeldCash();

    await expectOrder({ paidIdr: 24500, driverHeldIdr: 0, ...expectedFields });
    expect(await business.list("payments")).toMatchObject([
      { amountIdr: 24500, branchId: "tebet", sessionId },
    ]);
  });
});
