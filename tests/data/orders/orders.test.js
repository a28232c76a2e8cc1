import { addOrderPhoto, advanceOrder, setRackCode } from "../../../data/orders/orderUpdates.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { createTestBusiness, DEPOK, KILOAN } from "../../support/business.js";
import { createId, createSecondClient } from "../../support/clients.js";
import { addCashSession, addCustomer, addOrder, advanceToStatus } from "../../support/trading.js";

let business;
let cashier;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
});

async function addCustomerWithPoints(points) {
  const customerId = await addCustomer(cashier, { phone: "081200000142" });
  await business.seed(`customers/${customerId}`, { points });
  return customerId;
}

describe("createOrder", () => {
  test("adds an unpaid order to the customer's balance", async () => {
    const { customerId } = await addOrder(cashier);

    expect(await business.read(`customers/${customerId}`)).toMatchObject({
      balanceIdr: 24500,
      branchBalancesIdr: { tebet: 24500 },
    });
  });

  test("saves one order with one code when a save is repeated", async () => {
    const tender = { sessionId: await addCashSession(cashier), method: "cash", tenderedIdr: 50000 };
    const input = { orderId: createId(), customerId: await addCustomer(cashier), tender };
    await addOrder(cashier, input);

    const result = await addOrder(cashier, input);

    expect(result).toMatchObject({ code: "TBT-0001", changeIdr: 25500 });
    expect(await business.list("orders")).toHaveLength(1);
    expect(await business.list("payments")).toHaveLength(1);
  });

  test("gives eight simultaneous orders consecutive codes", async () => {
    const customerId = await addCustomer(cashier);
    const clients = await Promise.all(Array.from({ length: 8 }, () => createSecondClient(cashier)));

    const results = await Promise.all(clients.map((client) => addOrder(client, { customerId })));

    expect(results.map(({ code }) => code).sort()).toEqual([
      "TBT-0001",
      "TBT-0002",
      "TBT-0003",
      "TBT-0004",
      "TBT-0005",
      "TBT-0006",
      "TBT-0007",
      "TBT-0008",
    ]);
  });

  test.each([
    [41, "TBT-0042"],
    [411, "TBT-0412"],
    [999, "TBT-1000"],
    [9999, "TBT-10000"],
  ])("continues from number %i with code %s", async (lastNumber, expectedCode) => {
    await business.seed("orderCounters/tebet", { lastNumber, lastOrderId: "earlier" });

    expect((await addOrder(cashier)).code).toBe(expectedCode);
  });

  test("saves the largest order within the limits of the rules", async () => {
    await business.seed("rewards/voucher", {
      name: "Voucher",
      costPoints: 2000,
      discountIdr: 5000,
    });
    const tender = {
      sessionId: await addCashSession(cashier),
      method: "cash",
      tenderedIdr: 2000000,
    };

    const { orderId } = await addOrder(cashier, {
      customerId: await addCustomerWithPoints(2000),
      lines: Array(50).fill(createOrderLine(KILOAN, 3.5)),
      discountIdr: 20000,
      rewardId: "voucher",
      pieceCount: 14,
      tender,
    });

    expect(await business.read(`orders/${orderId}`)).toMatchObject({
      totalIdr: 1200000,
      balanceIdr: 0,
      pointsEarned: 12000,
    });
  });

  test("subtracts redeemed points from the receivable", async () => {
    const customerId = await addCustomerWithPoints(2500);

    await addOrder(cashier, { customerId, pointsRedeemed: 2000 });

    expect(await business.read(`customers/${customerId}`)).toMatchObject({
      balanceIdr: 22500,
      points: 500,
    });
  });

  test("refuses more points than the customer has", async () => {
    const customerId = await addCustomerWithPoints(100);

    await expect(addOrder(cashier, { customerId, pointsRedeemed: 101 })).rejects.toMatchObject({
      code: "points/insufficient",
    });
  });

  test("saves nothing when a tender has no open session", async () => {
    const tender = { sessionId: null, method: "cash", tenderedIdr: 24500 };

    await expect(addOrder(cashier, { tender })).rejects.toMatchObject({
      code: "cash-session/not-open",
    });
    expect(await business.list("orders")).toEqual([]);
  });

  test("refuses a cashier's order in another branch", async () => {
    await expect(addOrder(cashier, { branch: DEPOK })).rejects.toMatchObject({
      code: "access/branch",
    });
  });
});

describe("advanceOrder", () => {
  test("moves one step when two devices advance at once", async () => {
    const { orderId } = await addOrder(cashier);
    const operator = await business.addStaff("operator");

    await Promise.all(
      [cashier, operator].map((client) =>
        advanceOrder(client, { orderId, expectedStatus: "received" }),
      ),
    );

    expect((await business.read(`orders/${orderId}`)).status).toBe("washing");
  });

  test("skips the ironing statuses when no line requires them", async () => {
    const { orderId } = await addOrder(cashier, {
      lines: [createOrderLine({ ...KILOAN, requiresIroning: false }, 3)],
    });
    await advanceToStatus(cashier, orderId, "washed");

    expect(await advanceOrder(cashier, { orderId, expectedStatus: "washed" })).toEqual({
      status: "ready",
      didAdvance: true,
    });
  });

  test("records who advanced the order", async () => {
    const { orderId } = await addOrder(cashier);

    await advanceToStatus(await business.addStaff("operator"), orderId, "delivered");

    expect((await business.read(`orders/${orderId}`)).timeline.delivered).toMatchObject({
      staffName: "Joko",
      at: expect.any(Date),
    });
  });
});

test("setRackCode stores the code in upper case", async () => {
  const { orderId } = await addOrder(cashier);

  await setRackCode(cashier, { orderId, rackCode: " b3 " });

  expect((await business.read(`orders/${orderId}`)).rackCode).toBe("B3");
});

test("addOrderPhoto stores a repeated upload once", async () => {
  const { orderId } = await addOrder(cashier);
  const photo = { id: "front", base64: "AAAA", thumbnailBase64: "AAAA" };
  await addOrderPhoto(cashier, { orderId, photo });

  await addOrderPhoto(cashier, { orderId, photo });

  expect((await business.read(`orders/${orderId}`)).photoPaths).toEqual([
    `${business.path}/orders/${orderId}/photos/front`,
  ]);
});
