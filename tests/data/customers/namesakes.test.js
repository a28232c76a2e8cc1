import { createDistinctCustomer } from "../../../data/customers/namesakes.js";
import { createTestBusiness } from "../../support/business.js";
import { addCustomer } from "../../support/trading.js";

let business;

function addRina(fields) {
  return createDistinctCustomer(business.owner, {
    customerId: "second",
    name: " RINA ",
    ...fields,
  });
}

beforeEach(async () => {
  business = await createTestBusiness();
  await addCustomer(business.owner, { customerId: "first", name: "Rina", phone: "081200000142" });
});

test("a second customer of the same name returns the first and is not added", async () => {
  expect(await addRina()).toMatchObject({ namesakes: [{ id: "first" }] });
  expect(await business.list("customers")).toHaveLength(1);
});

test("the same name and phone select the stored customer", async () => {
  expect(await addRina({ phone: "+62 812 0000 0142" })).toEqual({
    customerId: "first",
    isExisting: true,
  });
});

test("a retry of a confirmed namesake succeeds without a second question", async () => {
  await addRina({ isDifferentPerson: true });

  expect(await addRina()).toEqual({ customerId: "second", isExisting: false });
  expect(await business.list("customers")).toHaveLength(2);
});

test("a deleted customer is no namesake", async () => {
  await business.seed("customers/first", { deleted: true });

  expect(await addRina()).toEqual({ customerId: "second", isExisting: false });
});
