import { addOrderPhoto, advanceOrder, setRackCode } from "../../../data/orders/orderUpdates.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { createTestBusiness, KILOAN } from "../../support/business.js";
import { addOrder, advanceToStatus } from "../../support/trading.js";

let business;
let cashier;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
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
