import { serverTimestamp } from "firebase/firestore";
import { createStamp } from "../../data/stamps.js";
import { createId } from "../support/clients.js";
import {
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  listAs,
  OVERSIZED_ID,
  setAs,
  updateAs,
} from "../support/rules.js";
import { addOrder } from "../support/trading.js";

const WRITERS = ["owner", "cashier"];
const READERS = [...WRITERS, "otherBranchCashier"];
const RESOLUTION = { status: "resolved", outcome: "returned", outcomeNote: "" };

let business;
let actors;
let order;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  order = await addOrder(actors.cashier);
});

/** Returns the path of the new complaint. */
async function createAs(client, { complaintId = createId(), ...overrides } = {}) {
  const path = `${business.path}/complaints/${complaintId}`;
  await setAs(client, path, {
    orderId: order.orderId,
    orderCode: order.code,
    customerName: "Rina Wulandari",
    branchId: "tebet",
    text: "Noda masih ada",
    status: "open",
    timeline: { open: createStamp(client) },
    outcome: null,
    outcomeNote: "",
    reopenReason: null,
    rewashOrder: null,
    previousRounds: [],
    createdAt: serverTimestamp(),
    ...overrides,
  });
  return path;
}

function advanceAs(client, path, fields) {
  return updateAs(client, path, { [`timeline.${fields.status}`]: createStamp(client), ...fields });
}

test.each(READERS)("%s lists complaints", async (name) => {
  await expectAllowed(listAs(actors[name], `${business.path}/complaints`));
});

test.each(listActorsExcept(...READERS))("%s cannot list complaints", async (name) => {
  await expectDenied(listAs(actors[name], `${business.path}/complaints`));
});

test.each(WRITERS)("%s creates and resolves a complaint", async (name) => {
  await expectAllowed(advanceAs(actors[name], await createAs(actors[name]), RESOLUTION));
});

test.each(listActorsExcept(...WRITERS))("%s cannot create a complaint", async (name) => {
  await expectDenied(createAs(actors[name]));
});

test.each(listActorsExcept(...WRITERS))("%s cannot resolve a complaint", async (name) => {
  await expectDenied(advanceAs(actors[name], await createAs(actors.cashier), RESOLUTION));
});

test("a cashier cannot file another branch's order under their own branch", async () => {
  await expectDenied(createAs(actors.otherBranchCashier, { branchId: "depok" }));
});

test.each([
  { orderId: "missing" },
  { orderCode: "TBT-9999" },
  { text: "" },
  { status: "resolved" },
  { outcome: "rewashed" },
  { previousRounds: [{}] },
  { rewashOrder: { orderId: "other", code: "TBT-0002" } },
  { timeline: {} },
  { createdAt: new Date(0) },
  { extra: true },
])("a new complaint cannot hold %j", async (fields) => {
  await expectDenied(createAs(actors.cashier, fields));
});

test.each([
  { status: "resolved" },
  { ...RESOLUTION, outcome: "ignored" },
  { ...RESOLUTION, outcome: "rewashed" },
  { ...RESOLUTION, text: "Tidak ada masalah" },
  { ...RESOLUTION, "timeline.open.staffName": "Joko" },
  { status: "in_progress", outcome: "rewashed" },
  { status: "closed" },
])("an update cannot hold %j", async (fields) => {
  await expectDenied(advanceAs(actors.cashier, await createAs(actors.cashier), fields));
});

test.each([{ status: "in_progress" }, { ...RESOLUTION, outcome: "explained" }])(
  "a resolved complaint cannot change to %j",
  async (fields) => {
    const path = await createAs(actors.owner);
    await advanceAs(actors.owner, path, RESOLUTION);

    await expectDenied(advanceAs(actors.owner, path, fields));
  },
);

test("the owner cannot delete a complaint", async () => {
  await expectDenied(deleteAs(actors.owner, await createAs(actors.owner)));
});

test.each([
  ["id", { complaintId: OVERSIZED_ID }],
  ["text", { text: "x".repeat(501) }],
])("a new complaint cannot have an oversized %s", async (_, overrides) => {
  await expectDenied(createAs(actors.cashier, overrides));
});

test("a resolution cannot have an oversized note", async () => {
  const path = await createAs(actors.cashier);

  await expectDenied(
    advanceAs(actors.cashier, path, { ...RESOLUTION, outcomeNote: "x".repeat(501) }),
  );
});
