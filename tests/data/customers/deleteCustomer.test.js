import { deleteCustomer } from "../../../data/customers/commands.js";
import { createTradingBusiness } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";
import { advanceToStatus } from "../../support/trading.js";

let business;

beforeEach(async () => {
  business = await createTradingBusiness();
});

function deleteAs(client) {
  return deleteCustomer(client, { customerId: business.customerId });
}

test("rejects a customer whose paid order is still in the shop, and names the order", async () => {
  const orderId = await business.addPaidOrder();

  await expect(deleteAs(business.cashier)).rejects.toMatchObject({
    code: "customer/has-open-order",
    details: { orderId, code: "TBT-0001" },
  });
});

test("rejects a customer with a refund due", async () => {
  await business.cancelOrder(await business.addPaidOrder());

  await expectRejection(deleteAs(business.cashier), "customer/has-refund-due");
});

test("deletes a customer whose orders are settled, also when repeated", async () => {
  await advanceToStatus(business.cashier, await business.addPaidOrder(), "delivered");

  await deleteAs(business.cashier);
  await deleteAs(business.cashier);

  expect((await business.readCustomer()).deleted).toBe(true);
});

test("denies an operator", async () => {
  await expectRejection(deleteAs(await business.addStaff("operator")), "access/role");
});
