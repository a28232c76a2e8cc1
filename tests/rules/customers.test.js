import { serverTimestamp } from "firebase/firestore";
import {
  CASHIERS,
  createActors,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  updateAs,
} from "../support/rules.js";
import { addCashSession, addCustomer, addOrder } from "../support/trading.js";

const customerId = "rina";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  const { cashier } = actors;
  const tender = { sessionId: await addCashSession(cashier), method: "cash", tenderedIdr: 24500 };
  await addCustomer(cashier, { customerId, phone: "081200000142" });
  await addOrder(cashier, { orderId: "paid", customerId, tender });
  await addOrder(cashier, { orderId: "unpaid", customerId });
});

describeDocumentAccess("customers/rina", CASHIERS, () => ({ business, actors }));
describeDocumentAccess("customerPhones/+6281200000142", CASHIERS, () => ({ business, actors }));
describeDocumentAccess("pointsLedger/paid-1-earning", CASHIERS, () => ({ business, actors }));

test.each(CASHIERS)("%s changes an address", async (name) => {
  await expectAllowed(updateAs(actors[name], `${business.path}/customers/rina`, { address: name }));
});

test.each(listActorsExcept(...CASHIERS))("%s cannot change an address", async (name) => {
  await expectDenied(updateAs(actors[name], `${business.path}/customers/rina`, { address: name }));
});

describe("a greeting", () => {
  function recordGreetingAs(name, fields) {
    return updateAs(actors[name], `${business.path}/customers/rina`, {
      lastGreetedAt: serverTimestamp(),
      ...fields,
    });
  }

  test.each(CASHIERS)("is recorded by %s", async (name) => {
    await expectAllowed(recordGreetingAs(name));
  });

  test.each(listActorsExcept(...CASHIERS))("cannot be recorded by %s", async (name) => {
    await expectDenied(recordGreetingAs(name));
  });

  test.each([{ lastGreetedAt: new Date("2040-01-01") }, { points: 9000 }])(
    "cannot set %j",
    async (fields) => {
      await expectDenied(recordGreetingAs("cashier", fields));
    },
  );
});

test.each([
  ["customers/rina", { points: 9000 }],
  ["customers/rina", { points: 490, lastOrderId: "paid" }],
  ["customers/rina", { balanceIdr: 0 }],
  ["customers/rina", { deleted: true }],
  ["customerPhones/+6281200000142", { customerId: "other" }],
  ["pointsLedger/paid-1-earning", { delta: 9000 }],
])("a cashier cannot update %s with %j", async (path, fields) => {
  await expectDenied(updateAs(actors.cashier, `${business.path}/${path}`, fields));
});

test.each([
  ["a long token", ["x".repeat(100_000)]],
  ["1,000 tokens", Array(1000).fill("x")],
  ["a map", [{ text: "x".repeat(100_000) }]],
])("a customer's searchTokens cannot hold %s", async (_, searchTokens) => {
  const customerPath = `${business.path}/customers/${customerId}`;

  await expectDenied(updateAs(actors.cashier, customerPath, { searchTokens }));
});
