import { serverTimestamp } from "firebase/firestore";
import { createSaveFields } from "../../domain/saves/saveRecord.js";
import { createId } from "../support/clients.js";
import {
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  setAs,
  updateAs,
} from "../support/rules.js";

let business;
let actors;
let cashierSavePath;

function createSaveAs(client, overrides, path = `${business.path}/saves/${createId()}`) {
  const request = { userId: client.userId, operation: "recordExpense", input: {} };
  const fields = createSaveFields({ ...request, createdAt: serverTimestamp() });
  return setAs(client, path, { ...fields, ...overrides });
}

beforeAll(async () => {
  ({ business, actors } = await createActors());
  cashierSavePath = `${business.path}/saves/cashier-save`;
  await createSaveAs(actors.cashier, {}, cashierSavePath);
});

test("the author reads a save record", async () => {
  await expectAllowed(getAs(actors.cashier, cashierSavePath));
});

test.each(listActorsExcept("cashier"))(
  "%s cannot read another user's save record",
  async (name) => {
    await expectDenied(getAs(actors[name], cashierSavePath));
  },
);

test("the owner cannot list save records", async () => {
  await expectDenied(listAs(actors.owner, `${business.path}/saves`));
});

test.each(["inactiveCashier", "otherBusinessOwner", "signedOut"])(
  "%s cannot create a save record",
  async (name) => {
    await expectDenied(createSaveAs(actors[name]));
  },
);

test.each([
  ["another userId", { userId: "other-user" }],
  ["a status that only the server writes", { status: "discarded" }],
  ["an unknown field", { amountIdr: 1 }],
  ["a long operation", { operation: "x".repeat(81) }],
  ["a long inputHash", { inputHash: "123456789" }],
  ["a long result", { result: "x".repeat(2001) }],
  ["a map as its result", { result: { code: "TBT-0001" } }],
  ["the device's time", { createdAt: new Date(0) }],
])("a save record with %s is denied", async (_, overrides) => {
  await expectDenied(createSaveAs(actors.cashier, overrides));
});

test("the author cannot discard a stored save", async () => {
  await expectDenied(updateAs(actors.cashier, cashierSavePath, { status: "discarded" }));
});

test("the author cannot delete a save record", async () => {
  await expectDenied(deleteAs(actors.cashier, cashierSavePath));
});
