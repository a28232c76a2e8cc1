import {
  deleteCustomer,
  mergeCustomers,
  resumeCustomerMerge,
} from "../../../data/customers/commands.js";
import * as planners from "../../../domain/customers/planCustomerMerge.js";
import { createTradingBusiness, REASON } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";
import { addCustomer, addPayment } from "../../support/trading.js";

// `jest.spyOn` needs a copy, because a module's exports are read-only.
jest.mock("../../../domain/customers/planCustomerMerge.js", () => ({
  __esModule: true,
  ...jest.requireActual("../../../domain/customers/planCustomerMerge.js"),
}));

const PHONE = "+6281200000041";

let business;
let customerId;
let duplicateId;
let unpaidOrderId;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ customerId } = business);
  duplicateId = await addCustomer(business.owner, { name: "Bu Rina", phone: PHONE });
  await business.addPaidOrder();
  await business.addPaidOrder({ customerId: duplicateId });
  unpaidOrderId = await business.addUnpaidOrder({ customerId: duplicateId, fragrance: "Sakura" });
});

function mergeAs(client, overrides) {
  return mergeCustomers(client, { customerId, duplicateId, reason: REASON, ...overrides });
}

async function listDistinctValues(collectionName, field) {
  return [...new Set((await business.list(collectionName)).map((record) => record[field]))];
}

test("the customer takes the duplicate's totals, points and later visit, once for a double tap", async () => {
  await Promise.all([mergeAs(business.owner), mergeAs(business.owner)]);

  expect(await business.readCustomer()).toMatchObject({
    points: 490,
    balanceIdr: 24500,
    branchBalancesIdr: { tebet: 24500 },
    orderCount: 3,
    totalSpendIdr: 73500,
    lastFragrance: "Sakura",
    mergingCustomerId: null,
  });
  expect(await business.readCustomer(duplicateId)).toMatchObject({
    deleted: true,
    mergedIntoId: customerId,
    points: 0,
    balanceIdr: 0,
  });
});

test("every record names the customer", async () => {
  await business.transferToDepok(unpaidOrderId);

  await mergeAs(business.owner);

  expect(await listDistinctValues("orders", "customerId")).toEqual([customerId]);
  expect(await listDistinctValues("payments", "customerId")).toEqual([customerId]);
  expect(await listDistinctValues("pointsLedger", "customerId")).toEqual([customerId]);
  expect(await listDistinctValues("transfers", "customerName")).toEqual(["Rina Wulandari"]);
});

test("a customer without a phone number takes the duplicate's", async () => {
  await mergeAs(business.owner);

  expect((await business.readCustomer()).phone).toBe(PHONE);
  expect(await business.list("customerPhones")).toEqual([{ id: PHONE, customerId }]);
});

test("a second phone number is released", async () => {
  const otherId = await addCustomer(business.owner, { phone: "081200000099" });

  await mergeAs(business.owner, { customerId: otherId });

  expect(await business.list("customerPhones")).toEqual([
    { id: "+6281200000099", customerId: otherId },
  ]);
});

test("the audit event names the owner", async () => {
  await mergeAs(business.owner);

  expect(await business.list("auditEvents")).toMatchObject([
    { kind: "customerMerge", staffId: business.owner.userId, subject: "Bu Rina → Rina Wulandari" },
  ]);
});

test("a cashier is denied", async () => {
  await expectRejection(mergeAs(business.cashier), "access/role");
});

test("a customer cannot be merged with themself", async () => {
  await expectRejection(mergeAs(business.owner, { duplicateId: customerId }), "customer/same");
});

describe("after an interruption", () => {
  beforeEach(async () => {
    jest.spyOn(planners, "planMergeCompletion").mockImplementationOnce(() => {
      throw new Error("instance terminated");
    });
    await expect(mergeAs(business.owner)).rejects.toThrow("instance terminated");
  });

  test("the duplicate takes no new order", async () => {
    await expectRejection(
      business.addUnpaidOrder({ customerId: duplicateId }),
      "customer/not-found",
    );
  });

  test("the customer cannot be deleted", async () => {
    await expectRejection(
      deleteCustomer(business.owner, { customerId }),
      "customer/merge-unfinished",
    );
  });

  test("resuming keeps a payment that was taken meanwhile", async () => {
    await addPayment(business.cashier, { orderId: unpaidOrderId, sessionId: business.sessionId });

    await resumeCustomerMerge(business.owner, { customerId });

    expect(await business.readCustomer()).toMatchObject({
      points: 735,
      balanceIdr: 0,
      mergingCustomerId: null,
    });
  });
});
