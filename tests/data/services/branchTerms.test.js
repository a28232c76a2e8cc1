import { createOrder } from "../../../data/orders/commands.js";
import { refundOrder } from "../../../data/payments/commands.js";
import { toZonedMoment } from "../../../domain/businessDate.js";
import { createTestBusiness, KILOAN, TEBET } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import {
  addCashSession,
  addCustomer,
  cancelStoredOrder,
  createOrderInput,
} from "../../support/trading.js";

async function takeOrder(businessFields, orderFields) {
  const business = await createTestBusiness(businessFields);
  const { owner } = business;
  const [customerId, sessionId] = await Promise.all([addCustomer(owner), addCashSession(owner)]);
  const input = createOrderInput({ customerId, sessionId, ...orderFields });
  const { orderId } = await createOrder(owner, input);
  return { owner, sessionId, order: await business.read(`orders/${orderId}`) };
}

test("an order has its branch's price", async () => {
  const services = [{ ...KILOAN, branchPricesIdr: { tebet: 6000, depok: 9000 } }];

  const { order } = await takeOrder({ services }, { expectedTotalIdr: 21000 });

  expect(order.lines).toMatchObject([{ unitPriceIdr: 6000, illustration: "basket" }]);
});

test("a service that the branch does not offer is rejected", async () => {
  const services = [{ ...KILOAN, excludedBranchIds: ["tebet"] }];

  await expect(takeOrder({ services })).rejects.toMatchObject({
    code: "order/service-unavailable",
  });
});

test("an order is due while its branch is open", async () => {
  const openingHours = { opensAt: "09:00", closesAt: "09:30", closedWeekdays: [0, 2, 3, 4, 5, 6] };

  const { order } = await takeOrder({ branches: [{ ...TEBET, openingHours }] });

  expect(toZonedMoment(order.dueAt, "WIB").format("d HH")).toBe("1 09");
});

test("a rounded total is settled and refunded by its rounded amount", async () => {
  const { owner, sessionId, order } = await takeOrder(
    { rounding: { stepIdr: 500, mode: "down" } },
    {
      lines: [{ serviceId: KILOAN.id, measuredQty: 3.27 }],
      expectedTotalIdr: 22500,
      tenders: [{ method: "cash", tenderedIdr: 22500 }],
    },
  );
  await cancelStoredOrder(owner, order.id);

  const refund = await refundOrder(owner, {
    orderId: order.id,
    reason: "Batal",
    saveId: createId(),
    sessionId,
    method: "cash",
    expectedRefundDueIdr: 22500,
  });

  expect(order).toMatchObject({ roundingIdr: -390, balanceIdr: 0 });
  expect(refund.amountIdr).toBe(-22500);
});
