import { createStamp } from "../../data/stamps.js";
import { sendTransfer } from "../../data/transfers/commands.js";
import { createId } from "../support/clients.js";
import {
  createActors,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  updateAs,
} from "../support/rules.js";
import { addOrder, advanceToStatus } from "../support/trading.js";

const BRANCH_OPERATORS = ["owner", "cashier", "operator"];

let business;
let actors;
let orderId;

beforeAll(async () => {
  ({ business, actors } = await createActors());
});

beforeEach(async () => {
  ({ orderId } = await addOrder(actors.cashier));
});

function updateOrder(client, fields) {
  return updateAs(client, `${business.path}/orders/${orderId}`, fields);
}

function setStatus(client, status, fields) {
  return updateOrder(client, { status, [`timeline.${status}`]: createStamp(client), ...fields });
}

function createCredits(client, stages, overrides) {
  const credit = { ...createStamp(client), branchId: "tebet", ...overrides };
  return Object.fromEntries(stages.map((stage) => [`workCredits.${stage}`, credit]));
}

describe("status", () => {
  test.each(BRANCH_OPERATORS)("%s advances an order", async (name) => {
    await expectAllowed(setStatus(actors[name], "washing"));
  });

  test.each(listActorsExcept(...BRANCH_OPERATORS))("%s cannot advance an order", async (name) => {
    await expectDenied(setStatus(actors[name], "washing"));
  });

  test.each(["ironing", "delivered"])("a received order cannot skip to %s", async (status) => {
    await expectDenied(setStatus(actors.owner, status));
  });

  test.each([
    ["washed", "washing"],
    ["delivered", "ready"],
  ])("a %s order cannot move back to %s", async (currentStatus, status) => {
    await advanceToStatus(actors.owner, orderId, currentStatus);

    await expectDenied(setStatus(actors.owner, status));
  });

  test("an order that needs no washing cannot start it", async () => {
    await business.seed(`orders/${orderId}`, { requiresWashing: false });

    await expectDenied(setStatus(actors.owner, "washing"));
  });

  test("a timeline entry cannot name another staff member", async () => {
    const fields = { "timeline.washing": createStamp(actors.operator) };

    await expectDenied(setStatus(actors.cashier, "washing", fields));
  });

  test("an order in transit cannot advance", async () => {
    await sendTransfer(actors.operator, { transferId: createId(), orderId, toBranchId: "depok" });

    await expectDenied(setStatus(actors.owner, "washing"));
  });
});

describe("workCredits", () => {
  const STAGES = ["washing", "ironing", "packing"];

  test("a jump to ready credits a colleague with every stage", async () => {
    await expectAllowed(setStatus(actors.cashier, "ready", createCredits(actors.operator, STAGES)));
  });

  test("a jump cannot omit a stage", async () => {
    await expectDenied(
      setStatus(actors.cashier, "ready", createCredits(actors.cashier, ["packing"])),
    );
  });

  test("a stage that has only started cannot be credited", async () => {
    await expectDenied(
      setStatus(actors.cashier, "washing", createCredits(actors.cashier, ["washing"])),
    );
  });

  test("a stage that no line needs cannot be credited", async () => {
    await business.seed(`orders/${orderId}`, { requiresIroning: false });

    await expectDenied(setStatus(actors.cashier, "ready", createCredits(actors.cashier, STAGES)));
  });

  test("a jump cannot replace an earlier credit", async () => {
    await advanceToStatus(actors.operator, orderId, "washed");

    await expectDenied(setStatus(actors.cashier, "ready", createCredits(actors.cashier, STAGES)));
  });

  test("a credit cannot change without an advance", async () => {
    await advanceToStatus(actors.operator, orderId, "washed");

    await expectDenied(updateOrder(actors.owner, createCredits(actors.owner, ["washing"])));
  });

  test.each([
    ["another branch", { branchId: "depok" }],
    ["an earlier time", { at: new Date("2026-01-01") }],
    ["another name", { staffName: "Budi" }],
    ["an unknown staff member", { staffId: "unknown" }],
    ["an extra field", { qty: 100 }],
  ])("a credit cannot hold %s", async (_, overrides) => {
    const credits = createCredits(actors.cashier, STAGES, overrides);

    await expectDenied(setStatus(actors.cashier, "ready", credits));
  });

  test("an inactive colleague cannot be credited", async () => {
    const colleague = await business.addStaff("operator");
    await business.seed(`staff/${colleague.staff.id}`, { active: false });

    await expectDenied(setStatus(actors.cashier, "ready", createCredits(colleague, STAGES)));
  });

  test("the owner cannot write pieceRateStages", async () => {
    await expectDenied(updateAs(actors.owner, business.path, { pieceRateStages: ["ironing"] }));
  });
});
