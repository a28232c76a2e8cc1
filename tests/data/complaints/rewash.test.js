import {
  createComplaint,
  createRewashOrder,
  reopenComplaint,
  startComplaint,
} from "../../../data/complaints/complaints.js";
import { createId } from "../../support/clients.js";
import { createTradingBusiness } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";

const complaintId = "odor";

let business;
let cashier;
let orderId;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ cashier } = business);
  orderId = await business.addPaidOrder();
  await createComplaint(cashier, { complaintId, orderId, text: "Bau apek" });
});

function rewashKiloan(measuredQty) {
  const lines = [{ serviceId: "kiloan", measuredQty }];
  return createRewashOrder(cashier, { saveId: createId(), complaintId, lines });
}

function readComplaint() {
  return business.read(`complaints/${complaintId}`);
}

test("a rewash resolves the complaint with a linked order at no charge", async () => {
  const rewashOrder = await rewashKiloan(1);

  expect(await business.readOrder(rewashOrder.orderId)).toMatchObject({
    code: "TBT-0002",
    status: "received",
    lines: [{ serviceId: "kiloan", qty: 1, subtotalIdr: 0 }],
    totalIdr: 0,
    note: "Bau apek",
    rewashOf: { orderId, code: "TBT-0001", complaintId },
  });
  expect(await readComplaint()).toMatchObject({
    status: "resolved",
    outcome: "rewashed",
    rewashOrder,
  });
});

test("a rewash cannot exceed the order's quantity", async () => {
  await expectRejection(rewashKiloan(4), "complaint/rewash-exceeds-order");
});

test("two concurrent rewashes create one order", async () => {
  await Promise.allSettled([rewashKiloan(1), rewashKiloan(1)]);

  expect(await business.list("orders")).toHaveLength(2);
});

test("a reopened complaint keeps its earlier outcome once, even after a repeat", async () => {
  await rewashKiloan(1);

  await reopenComplaint(cashier, { complaintId, reason: "Masih bau" });
  await reopenComplaint(cashier, { complaintId, reason: "Masih bau" });

  expect(await readComplaint()).toMatchObject({
    status: "open",
    outcome: null,
    reopenReason: "Masih bau",
    previousRounds: [{ outcome: "rewashed", rewashOrder: { code: "TBT-0002" } }],
  });
});

describe("after a transfer", () => {
  let depokCashier;

  beforeEach(async () => {
    depokCashier = await business.addStaff("cashier", { branchId: "depok" });
    await business.transferToDepok(orderId);
  });

  test.each(["origin", "holder"])(
    "the origin handles a complaint that the %s logs",
    async (author) => {
      const client = author === "origin" ? cashier : depokCashier;
      await createComplaint(client, { complaintId: "stain", orderId, text: "Noda" });

      await startComplaint(cashier, { complaintId: "stain" });

      expect(await business.read("complaints/stain")).toMatchObject({
        branchId: "tebet",
        status: "in_progress",
      });
    },
  );

  test("the holder cannot reopen the origin's complaint", async () => {
    await expectRejection(
      reopenComplaint(depokCashier, { complaintId, reason: "Masih bau" }),
      "access/branch",
    );
  });
});
