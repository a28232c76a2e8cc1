import { advanceOrder } from "../../../data/orders/orderUpdates.js";
import { receiveTransfer, sendTransfer } from "../../../data/transfers/commands.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addOrder, advanceToStatus } from "../../support/trading.js";

let business;
let cashier;
let operator;
let orderId;

beforeAll(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier", { name: "Sari" });
  operator = await business.addStaff("operator", { name: "Joko" });
});

beforeEach(async () => {
  ({ orderId } = await addOrder(cashier));
});

function readOrder() {
  return business.read(`orders/${orderId}`);
}

async function readCreditedNames() {
  const entries = Object.entries((await readOrder()).workCredits);
  return Object.fromEntries(entries.map(([stage, { staffName }]) => [stage, staffName]));
}

function jumpToReady(client, fields) {
  return advanceOrder(client, {
    orderId,
    expectedStatus: "received",
    targetStatus: "ready",
    ...fields,
  });
}

describe("status", () => {
  test("moves one step when two devices advance at once", async () => {
    await Promise.all(
      [cashier, operator].map((client) =>
        advanceOrder(client, { orderId, expectedStatus: "received" }),
      ),
    );

    expect((await readOrder()).status).toBe("washing");
  });

  test.each([
    ["received", { requiresWashing: false }, "ironing"],
    ["received", { requiresWashing: false, requiresIroning: false }, "ready"],
    ["washing", { requiresWashing: false }, "ironing"],
    ["washed", { requiresIroning: false }, "ready"],
    ["ironing", { requiresIroning: false }, "ready"],
  ])("a %s order with %j becomes %s", async (status, requirements, expected) => {
    await business.seed(`orders/${orderId}`, { status, ...requirements });

    expect(await advanceOrder(cashier, { orderId, expectedStatus: status })).toEqual({
      status: expected,
      didAdvance: true,
    });
  });

  test("stays when an edit has removed the target status", async () => {
    await business.seed(`orders/${orderId}`, { requiresWashing: false });

    expect(
      await advanceOrder(cashier, { orderId, expectedStatus: "received", targetStatus: "washing" }),
    ).toEqual({ status: "received", didAdvance: false });
  });

  test("stops at ready", async () => {
    await jumpToReady(cashier);

    expect(await advanceOrder(cashier, { orderId, expectedStatus: "ready" })).toEqual({
      status: "ready",
      didAdvance: false,
    });
  });
});

describe("workCredits", () => {
  test("a stage is credited to whoever completes it", async () => {
    await advanceToStatus(cashier, orderId, "washing");

    await advanceOrder(operator, { orderId, expectedStatus: "washing" });

    expect((await readOrder()).workCredits).toEqual({
      washing: {
        staffId: operator.staff.id,
        staffName: "Joko",
        branchId: "tebet",
        at: expect.any(Date),
      },
    });
  });

  test("a jump credits a named colleague, and the caller with the other stages", async () => {
    await jumpToReady(cashier, { workerIds: { ironing: operator.staff.id } });

    expect(await readCreditedNames()).toEqual({
      washing: "Sari",
      ironing: "Joko",
      packing: "Sari",
    });
  });

  test("the timeline names the caller, not the credited colleague", async () => {
    await jumpToReady(cashier, { workerIds: { packing: operator.staff.id } });

    expect((await readOrder()).timeline.ready.staffName).toBe("Sari");
  });

  test("a repeated jump changes no credit", async () => {
    await jumpToReady(operator);

    await jumpToReady(cashier);

    expect(await readCreditedNames()).toEqual({
      washing: "Joko",
      ironing: "Joko",
      packing: "Joko",
    });
  });

  test("each stage stays with the branch that did it", async () => {
    const transfer = { transferId: createId(), orderId, toBranchId: "depok" };
    await advanceToStatus(operator, orderId, "washed");
    await sendTransfer(operator, transfer);
    await receiveTransfer(business.owner, transfer);

    await jumpToReady(business.owner, { expectedStatus: "washed" });

    expect((await readOrder()).workCredits).toMatchObject({
      washing: { staffName: "Joko", branchId: "tebet" },
      ironing: { branchId: "depok" },
    });
  });

  test("an inactive colleague is rejected", async () => {
    const { staff } = await business.addStaff("operator");
    await business.seed(`staff/${staff.id}`, { active: false });

    await expect(jumpToReady(cashier, { workerIds: { washing: staff.id } })).rejects.toMatchObject({
      code: "order/worker-inactive",
    });
  });
});
