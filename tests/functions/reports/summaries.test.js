import { closeCashSession } from "../../../data/cash/commands.js";
import { advanceOrder, setRackCode } from "../../../data/orders/orderUpdates.js";
import { createRandom } from "../../../dev/createRandom.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { calculateSummaries, mergeSummaries } from "../../../domain/reports/calculateSummaries.js";
import { summarizeExpense, summarizeOrder } from "../../../functions/src/reports/index.js";
import { rebuildSummaries } from "../../../functions/src/reports/rebuildSummaries.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { createTestBusiness, KILOAN } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { playRandomDay } from "../../support/randomDay.js";
import { addCashSession, addOrder } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

const TRIGGERS = { orders: summarizeOrder, expenses: summarizeExpense };

/** Returns `{ events, recordEvent(path) }`. Each event is a document's change since the last call. */
function createEventRecorder(business) {
  const snapshots = new Map();
  const events = [];

  async function recordEvent(path) {
    const before = snapshots.get(path) ?? (await firestore.doc("missing/document").get());
    const after = await firestore.doc(`${business.path}/${path}`).get();
    snapshots.set(path, after);
    events.push({ id: createId(), params: { businessId: business.id }, data: { before, after } });
    return events.at(-1);
  }
  return { events, recordEvent };
}

function deliverEvent(event) {
  return TRIGGERS[event.data.after.ref.parent.id].run(event);
}

async function expectSummariesToMatchRecords(business) {
  const [branches, orders, payments, expenses, transfers, summaries] = await Promise.all(
    ["branches", "orders", "payments", "expenses", "transfers", "summaries"].map(business.list),
  );
  const expected = calculateSummaries({ branches, orders, payments, expenses, transfers });
  expect(expected).not.toEqual([]);
  expect(mergeSummaries(summaries)).toEqual(expected);
}

describe("after a random day", () => {
  const random = createRandom(7);
  let business;
  let recorder;
  let actionNames;

  beforeAll(async () => {
    business = await createTestBusiness();
    recorder = createEventRecorder(business);
    const options = { random, orderCount: 7, actionCount: 6, onWrite: recorder.recordEvent };
    actionNames = await playRandomDay(business, options);
    // Sending a transfer is the only action that changes no summary.
    const sendCount = actionNames.filter((name) => name === "send").length;
    await waitUntil(async () =>
      expect(await business.list("processedEvents")).toHaveLength(
        recorder.events.length - sendCount,
      ),
    );
  });

  test("the day includes every kind of action", () => {
    expect(new Set(actionNames)).toEqual(
      new Set(["advance", "pay", "void", "refund", "correct", "cancel", "send", "receive"]),
    );
  });

  test("the triggers' summaries equal a recomputation", async () => {
    await expectSummariesToMatchRecords(business);
  });

  test("repeated and reordered events give the same summaries and audit events", async () => {
    const auditEvents = await business.list("auditEvents");
    await firestore.recursiveDelete(firestore.collection(`${business.path}/summaries`));
    const pendingEvents = [...recorder.events, ...recorder.events];

    while (pendingEvents.length > 0) {
      const [event] = pendingEvents.splice(random.nextInteger(0, pendingEvents.length - 1), 1);
      await deliverEvent(event);
    }

    await expectSummariesToMatchRecords(business);
    expect(await business.list("auditEvents")).toEqual(auditEvents);
  });

  test.each([
    ["correct", "correction"],
    ["void", "void"],
    ["refund", "refund"],
    ["cancel", "cancellation"],
  ])("each %s action has one %s audit event", async (actionName, expectedKind) => {
    const auditEvents = await business.list("auditEvents");

    expect(auditEvents.filter(({ kind }) => kind === expectedKind)).toHaveLength(
      actionNames.filter((name) => name === actionName).length,
    );
  });

  test("a rebuild repairs a wrong summary and deletes one without records", async () => {
    await business.seed("summaries/tebet_receivables", { totals: { balanceIdr: 1 } });
    await business.seed("summaries/tebet_2020-01", { totals: { revenueIdr: 5000 } });

    await rebuildSummaries(business.id);

    await expectSummariesToMatchRecords(business);
  });
});

describe("with one order", () => {
  let business;
  let orderId;
  let recordOrderEvent;

  beforeEach(async () => {
    business = await createTestBusiness();
    const lines = [createOrderLine({ ...KILOAN, name: 'Cuci "3.5" `kg` \\ [a]/*~ 🧺' }, 3.5)];
    ({ orderId } = await addOrder(business.owner, { lines }));
    const { recordEvent } = createEventRecorder(business);
    recordOrderEvent = () => recordEvent(`orders/${orderId}`);
    await recordOrderEvent();
    await waitUntil(async () => expect(await business.list("processedEvents")).toHaveLength(1));
  });

  test("a service name with field path characters is summarized", async () => {
    await expectSummariesToMatchRecords(business);
  });

  test("a zero delta writes nothing", async () => {
    await setRackCode(business.owner, { orderId, rackCode: "B3" });

    await deliverEvent(await recordOrderEvent());

    expect(await business.list("processedEvents")).toEqual([
      { id: expect.any(String), expiresAt: expect.any(Date) },
    ]);
  });

  test("a late event writes nothing into an erased business", async () => {
    await advanceOrder(business.owner, { orderId, expectedStatus: "received" });
    const event = await recordOrderEvent();
    await waitUntil(() => expectSummariesToMatchRecords(business));
    await firestore.recursiveDelete(firestore.doc(business.path));

    await deliverEvent(event);

    expect(await firestore.doc(business.path).listCollections()).toEqual([]);
  });
});

test("closing a cash session with a variance writes an audit event", async () => {
  const business = await createTestBusiness();
  const sessionId = await addCashSession(business.owner);

  await closeCashSession(business.owner, {
    sessionId,
    closingCountIdr: 99500,
    closingNote: "Salah kembalian",
  });

  await waitUntil(async () =>
    expect(await business.list("auditEvents")).toMatchObject([
      {
        kind: "variance",
        amountIdr: -500,
        staffName: "Dewi",
        reason: "Salah kembalian",
        sessionId,
      },
    ]),
  );
});

test("a rebuild rejects an unknown business", async () => {
  await expect(rebuildSummaries("unknown")).rejects.toThrow('businessId "unknown" does not exist');
});
