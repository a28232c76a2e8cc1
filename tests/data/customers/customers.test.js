import {
  createCustomer,
  deleteCustomer,
  updateCustomer,
} from "../../../data/customers/commands.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addCustomer, addOrder } from "../../support/trading.js";

let owner;
let customerId;

beforeEach(async () => {
  ({ owner } = await createTestBusiness());
  customerId = await addCustomer(owner, { phone: "0812-0000-0142" });
});

function addWithSamePhone() {
  return createCustomer(owner, {
    customerId: createId(),
    name: "Bu Rina",
    phone: "+62 812 0000 0142",
  });
}

test("adding a known phone returns the existing customer", async () => {
  expect(await addWithSamePhone()).toEqual({ customerId, isExisting: true });
});

test("changing a phone releases the previous one", async () => {
  await updateCustomer(owner, { customerId, name: "Rina", phone: "081200000999" });

  expect((await addWithSamePhone()).isExisting).toBe(false);
});

test("changing to another customer's phone is rejected", async () => {
  const input = { customerId: await addCustomer(owner), name: "Budi", phone: "081200000142" };

  await expect(updateCustomer(owner, input)).rejects.toMatchObject({
    code: "customer/phone-taken",
  });
});

test("deleting a customer releases the phone", async () => {
  await deleteCustomer(owner, { customerId });

  expect((await addWithSamePhone()).isExisting).toBe(false);
});

test("deleting a customer with an unpaid order is rejected", async () => {
  await addOrder(owner, { customerId });

  await expect(deleteCustomer(owner, { customerId })).rejects.toMatchObject({
    code: "customer/has-balance",
  });
});
