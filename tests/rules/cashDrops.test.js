import { serverTimestamp } from "firebase/firestore";
import { closeCashSession } from "../../data/cash/commands.js";
import { getBusinessDocument } from "../../data/references.js";
import { createCashSessionFields } from "../../domain/cash/cashSession.js";
import { planCashMovement } from "../../domain/cash/planCashMovement.js";
import { planSessionClosing } from "../../domain/cash/planSessionClosing.js";
import { planCreate } from "../../domain/writes.js";
import { createId } from "../support/clients.js";
import { commitWrites, omitCollection, overrideFields, recordPlan } from "../support/commits.js";
import {
  createActors,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  updateAs,
} from "../support/rules.js";
import { addCashSession } from "../support/trading.js";

const BRANCH_CASHIERS = ["owner", "cashier"];

let business;
let actors;
let cashSession;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await addCashSession(actors.cashier, { sessionId: "morning" });
  await closeCashSession(actors.cashier, {
    sessionId: "morning",
    closingCountIdr: 100000,
    remainderIdr: 60000,
  });
  cashSession = await business.read(`cashSessions/${await addCashSession(actors.cashier)}`);
});

function createDeletion(client, path) {
  return { method: "delete", reference: getBusinessDocument(client, path) };
}

function recordClosing(client = actors.cashier, closedSession = cashSession) {
  const closing = { closingCountIdr: 90000, remainderIdr: 60000, closingNote: "" };
  const writes = planSessionClosing(
    { cashSession: closedSession, staff: client.staff },
    closing,
    serverTimestamp(),
  );
  return [
    ...recordPlan(client, { writes }),
    createDeletion(client, `openCashSessions/${closedSession.staffId}`),
  ];
}

function recordCashOut(fields, client = actors.cashier, openSession = cashSession) {
  const input = { saveId: createId(), amountIdr: -5000, reason: "Setor", ...fields };
  const writes = planCashMovement(
    { cashSession: openSession, staff: client.staff },
    input,
    serverTimestamp(),
  );
  return recordPlan(client, { writes });
}

function recordClaim(client, remainderFields) {
  const sessionId = createId();
  const remainder = { id: "morning", staffName: "Sari", amountIdr: 60000, ...remainderFields };
  const { staff } = client;
  const opening = {
    branchId: staff.branchId,
    staff,
    openingIdr: 0,
    remainder,
    openedAt: serverTimestamp(),
  };
  const writes = [
    planCreate(`cashSessions/${sessionId}`, createCashSessionFields(opening)),
    planCreate(`openCashSessions/${staff.id}`, { sessionId }),
  ];
  return [
    ...recordPlan(client, { writes }),
    createDeletion(client, `cashRemainders/${remainder.id}`),
  ];
}

describeDocumentAccess("cashDrops/morning-closing", BRANCH_CASHIERS, () => ({ business, actors }));
describeDocumentAccess("cashRemainders/morning", BRANCH_CASHIERS, () => ({ business, actors }));

test("the unaltered commits of a cash-out, a drop, a closing and a claim are allowed", async () => {
  const client = await business.addStaff("cashier");
  const sessionId = await addCashSession(client);
  const readSession = () => business.read(`cashSessions/${sessionId}`);

  await expectAllowed(commitWrites(recordCashOut({}, client, await readSession())));
  await expectAllowed(commitWrites(recordCashOut({ isDrop: true }, client, await readSession())));
  await expectAllowed(commitWrites(recordClosing(client, await readSession())));
  await expectAllowed(commitWrites(recordClaim(client, { id: sessionId })));
});

test.each(BRANCH_CASHIERS)("%s cannot confirm a drop directly", async (name) => {
  const fields = { status: "confirmed", receivedIdr: 40000 };

  await expectDenied(updateAs(actors[name], `${business.path}/cashDrops/morning-closing`, fields));
});

describe("a closing", () => {
  test.each(["cashDrops", "cashRemainders", "cashSessions"])(
    "cannot omit %s",
    async (collectionId) => {
      await expectDenied(commitWrites(omitCollection(recordClosing(), collectionId)));
    },
  );

  test.each([
    { cashDrops: { amountIdr: 1000 } },
    { cashDrops: { status: "confirmed" } },
    { cashDrops: { staffId: "other" } },
    { cashDrops: { note: "x".repeat(501) } },
    { cashRemainders: { amountIdr: 1000 } },
    { cashRemainders: { branchId: "depok" } },
    { cashRemainders: { leftAt: new Date("2099-01-01") } },
  ])("cannot hold %j", async (fieldsByCollection) => {
    await expectDenied(commitWrites(overrideFields(recordClosing(), fieldsByCollection)));
  });
});

describe.each([
  ["cashDrops", { isDrop: true }],
  ["auditEvents", { isDrop: false }],
])("a cash-out's record in %s", (collectionId, input) => {
  test("cannot be omitted", async () => {
    await expectDenied(commitWrites(omitCollection(recordCashOut(input), collectionId)));
  });

  test("cannot exceed the expected cash", async () => {
    const writes = recordCashOut({ ...input, amountIdr: -900000 }, actors.cashier, {
      ...cashSession,
      openingIdr: 900000,
    });

    await expectDenied(commitWrites(writes));
  });

  test("cannot be written alone", async () => {
    await expectDenied(commitWrites(recordCashOut(input).slice(-1)));
  });

  test.each([{ amountIdr: 1 }, { staffId: "other" }, { isReviewed: true }])(
    "cannot hold %j",
    async (fields) => {
      await expectDenied(
        commitWrites(overrideFields(recordCashOut(input), { [collectionId]: fields })),
      );
    },
  );
});

describe("a claim", () => {
  test("cannot leave the remainder for another opening", async () => {
    await expectDenied(commitWrites(omitCollection(recordClaim(actors.owner), "cashRemainders")));
  });

  test("cannot understate the remainder", async () => {
    await expectDenied(commitWrites(recordClaim(actors.owner, { amountIdr: 0 })));
  });

  test("cannot be left out of the session that deletes the remainder", async () => {
    await expectDenied(
      commitWrites(
        overrideFields(recordClaim(actors.owner), { cashSessions: { claimedRemainder: null } }),
      ),
    );
  });

  test("cannot come from another branch", async () => {
    await expectDenied(commitWrites(recordClaim(actors.otherBranchCashier)));
  });
});
