import { serverTimestamp } from "firebase/firestore";
import { closeCashSession } from "../../data/cash/commands.js";
import { recordExpense } from "../../data/expenses/commands.js";
import { getBusinessDocument } from "../../data/references.js";
import { createAuthorFields, createStamp } from "../../data/stamps.js";
import { createCashSessionFields } from "../../domain/cash/cashSession.js";
import { createId } from "../support/clients.js";
import { commitWrites, omitCollection, recordWrites } from "../support/commits.js";
import {
  claimOwnerRole,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  setAs,
  updateAs,
} from "../support/rules.js";
import { addCashSession } from "../support/trading.js";

const OTHER_ACTORS = listActorsExcept("owner", "cashier");

let business;
let actors;
let sessionId;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  sessionId = await addCashSession(actors.cashier);
});

function recordOpening(client) {
  const newSessionId = createId();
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

async function addExpense(client, fields) {
  const expenseId = createId();
  await recordExpense(claimOwnerRole(client), {
    saveId: expenseId,
    branchId: "tebet",
    category: "gas",
    amountIdr: 5000,
    ...fields,
  });
  return `${business.path}/expenses/${expenseId}`;
}

test("a cashier of the branch opens a session", async () => {
  await expectAllowed(commitWrites(recordOpening(await business.addStaff("cashier"))));
});

test.each(OTHER_ACTORS)("%s cannot open a session in the branch", async (name) => {
  await expectDenied(commitWrites(recordOpening(actors[name])));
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
])("a closed session refuses change %#", async (fields) => {
  const closedSessionId = await addCashSession(actors.owner);
  await closeCashSession(actors.owner, { sessionId: closedSessionId, closingCountIdr: 90000 });

  await expectDenied(
    updateAs(actors.owner, `${business.path}/cashSessions/${closedSessionId}`, fields),
  );
});

test("a movement cannot skip the session's totals", async () => {
  const movement = {
    ...createAuthorFields(actors.cashier),
    branchId: "tebet",
    sessionId,
    amountIdr: -5000,
    reason: "Setor",
    createdAt: serverTimestamp(),
  };

  await expectDenied(
    setAs(actors.cashier, `${business.path}/cashMovements/${createId()}`, movement),
  );
});

test.each(OTHER_ACTORS)("%s cannot record an expense in the branch", async (name) => {
  await expectDenied(addExpense(actors[name]));
});

test("a void expense cannot skip the session's totals", async () => {
  const path = await addExpense(actors.cashier, { sessionId });

  await expectDenied(
    updateAs(actors.cashier, path, { voided: createStamp(actors.cashier), voidReason: "Salah" }),
  );
});

test("a cashier cannot void another staff member's expense", async () => {
  const path = await addExpense(actors.owner);

  await expectDenied(
    updateAs(actors.cashier, path, { voided: createStamp(actors.cashier), voidReason: "Salah" }),
  );
});
