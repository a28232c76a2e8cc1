import { increment, serverTimestamp } from "firebase/firestore";
import { closeCashSession } from "../../data/cash/commands.js";
import { getBusinessDocument } from "../../data/references.js";
import { createAuthorFields } from "../../data/stamps.js";
import { createCashSessionFields } from "../../domain/cash/cashSession.js";
import { createId } from "../support/clients.js";
import { commitWrites, omitCollection, overrideFields, recordWrites } from "../support/commits.js";
import {
  claimOwnerRole,
  createActors,
  deleteAs,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  OVERSIZED_ID,
  updateAs,
} from "../support/rules.js";
import { addCashSession } from "../support/trading.js";

const BRANCH_CASHIERS = ["owner", "cashier"];
const OTHER_ACTORS = listActorsExcept(...BRANCH_CASHIERS);
const sessionId = "morning";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await addCashSession(actors.cashier, { sessionId });
  await commitWrites(recordMovement(actors.cashier, "deposit"));
});

function recordOpening(client, newSessionId = createId()) {
  const fields = createCashSessionFields({
    branchId: "tebet",
    staff: client.staff,
    openingIdr: 0,
    openedAt: serverTimestamp(),
  });
  return recordWrites((transaction) => {
    transaction.set(getBusinessDocument(client, "cashSessions", newSessionId), fields);
    transaction.set(getBusinessDocument(client, "openCashSessions", client.userId), {
      sessionId: newSessionId,
    });
  });
}

function recordMovement(client, movementId = createId()) {
  return recordWrites((transaction) => {
    transaction.set(getBusinessDocument(client, "cashMovements", movementId), {
      ...createAuthorFields(client),
      branchId: "tebet",
      sessionId,
      amountIdr: 5000,
      reason: "Modal",
      dropId: null,
      createdAt: serverTimestamp(),
    });
    transaction.update(getBusinessDocument(client, "cashSessions", sessionId), {
      movementsIdr: increment(5000),
      lastEntryId: movementId,
    });
  });
}

describeDocumentAccess("cashSessions/morning", BRANCH_CASHIERS, () => ({ business, actors }));
describeDocumentAccess("cashMovements/deposit", BRANCH_CASHIERS, () => ({ business, actors }));

test("a cashier of the branch opens a session", async () => {
  await expectAllowed(commitWrites(recordOpening(await business.addStaff("cashier"))));
});

test.each(OTHER_ACTORS)("%s cannot open a session in the branch", async (name) => {
  await expectDenied(commitWrites(recordOpening(actors[name])));
});

describe("a new session", () => {
  let cashier;

  beforeAll(async () => {
    cashier = await business.addStaff("cashier");
  });

  test.each([
    { status: "closed" },
    { staffName: "Orang Lain" },
    { openingIdr: -1 },
    { movementsIdr: 5000 },
    { paymentTotalsIdr: { cash: 0, qris: 0, transfer: 0, ewallet: 0, extra: 0 } },
    { closingNote: "Pas" },
    { openedAt: new Date(0) },
    { extra: true },
  ])("cannot hold %j", async (fields) => {
    await expectDenied(
      commitWrites(overrideFields(recordOpening(cashier), { cashSessions: fields })),
    );
  });

  test("cannot have an oversized id", async () => {
    await expectDenied(commitWrites(recordOpening(cashier, OVERSIZED_ID)));
  });
});

test("a second session cannot replace the lock", async () => {
  await expectDenied(commitWrites(recordOpening(actors.cashier)));
});

test("a second session cannot omit the lock", async () => {
  await expectDenied(
    commitWrites(omitCollection(recordOpening(actors.cashier), "openCashSessions")),
  );
});

test("the lock of an open session cannot be deleted", async () => {
  await expectDenied(
    deleteAs(actors.cashier, `${business.path}/openCashSessions/${actors.cashier.userId}`),
  );
});

test.each(listActorsExcept("cashier"))("%s cannot read the cashier's lock", async (name) => {
  await expectDenied(
    getAs(actors[name], `${business.path}/openCashSessions/${actors.cashier.userId}`),
  );
});

test("another cashier of the branch cannot close the session", async () => {
  const colleague = claimOwnerRole(await business.addStaff("cashier"));

  await expectDenied(closeCashSession(colleague, { sessionId, closingCountIdr: 0 }));
});

test.each([
  { closingCountIdr: 100000, varianceIdr: 0, closedAt: serverTimestamp() },
  { status: "open" },
])("a closed session rejects change %#", async (fields) => {
  const closedSessionId = await addCashSession(actors.owner);
  await closeCashSession(actors.owner, { sessionId: closedSessionId, closingCountIdr: 90000 });

  await expectDenied(
    updateAs(actors.owner, `${business.path}/cashSessions/${closedSessionId}`, fields),
  );
});

test.each(listActorsExcept("cashier"))(
  "%s cannot add a movement to the cashier's session",
  async (name) => {
    await expectDenied(commitWrites(recordMovement(actors[name])));
  },
);

test.each(["cashSessions", "cashMovements"])(
  "a movement's commit cannot omit %s",
  async (collectionId) => {
    await expectDenied(commitWrites(omitCollection(recordMovement(actors.cashier), collectionId)));
  },
);

test.each([
  ["differ from the session's change", { cashMovements: { amountIdr: 1000 } }],
  ["change another total too", { cashSessions: { expensesIdr: 1000 } }],
  ["have an oversized reason", { cashMovements: { reason: "x".repeat(501) } }],
])("a movement cannot %s", async (_, fieldsByCollection) => {
  await expectDenied(
    commitWrites(overrideFields(recordMovement(actors.cashier), fieldsByCollection)),
  );
});

test("a movement cannot have an oversized id", async () => {
  await expectDenied(commitWrites(recordMovement(actors.cashier, OVERSIZED_ID)));
});

test.each([
  ["cashSessions/morning", { openingIdr: 0 }],
  ["cashSessions/morning", { "paymentTotalsIdr.cash": 5000 }],
  ["cashSessions/morning", { expensesIdr: 10000, expenseCount: 1 }],
  ["cashSessions/morning", { movementsIdr: -10000, lastEntryId: "deposit" }],
  ["cashMovements/deposit", { amountIdr: 1 }],
])("the cashier who wrote %s cannot set %j", async (path, fields) => {
  await expectDenied(updateAs(actors.cashier, `${business.path}/${path}`, fields));
});
