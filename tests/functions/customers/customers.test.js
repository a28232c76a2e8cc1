import { deleteCustomer, updateCustomer } from "../../../data/customers/commands.js";
import { createTestBusiness } from "../../support/business.js";
import { addCustomer, addOrder, advanceToStatus } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let customerId;
let orderId;

beforeEach(async () => {
  business = await createTestBusiness();
  customerId = await addCustomer(business.owner, { phone: "081200000142" });
  ({ orderId } = await addOrder(business.owner, { customerId, discountIdr: 24500 }));
});

function expectOrderFields(fields) {
  return waitUntil(async () =>
    expect(await business.read(`orders/${orderId}`)).toMatchObject(fields),
  );
}

test("a renamed customer's orders match a search for the new name", async () => {
  await updateCustomer(business.owner, { customerId, name: "Ratna", phone: "081200000142" });

  await expectOrderFields({
    customerName: "Ratna",
    searchTokens: expect.arrayContaining(["ratna"]),
  });
});

test("a deleted customer's orders keep the name and lose the phone", async () => {
  await advanceToStatus(business.owner, orderId, "delivered");

  await deleteCustomer(business.owner, { customerId });

  await expectOrderFields({ customerName: "Rina Wulandari", customerPhone: null });
});
