import { FieldValue } from "firebase-admin/firestore";
import { closeCashSession } from "../../../data/cash/commands.js";
import { advanceOrder, setRackCode } from "../../../data/orders/orderUpdates.js";
import { createRandom } from "../../../dev/createRandom.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { createTestBusiness, KILOAN } from "../../support/business.js";
import { simulateRandomDay } from "../../support/randomDay.js";
import {
  createEventRecorder,
  deliverEvent,
  expectSummariesToMatchRecords,
} from "../../support/summaryEvents.js";
import { addCashSession, addOrder } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

describe("after a random day", () => {
  const random = createRandom(7);
  let business;
  let recorder;
  let actionNames;

  beforeAll(async () => {
    business = await createTestBusiness();
    recorder = createEventRecorder(business);
    const options = { random, orderCount: 7, actionCount: 6, onWrite: recorder.recordEvent };
    actionNames = await simulateRandomDay(business, options);
    // Sending a transfer is the only action that changes no summary.
    const sendCount = actionNames.filter((name) => name === "send").length;
    await waitUntil(async () => {
      const auditEvents = await business.list("auditEvents");
      expect(await business.list("processedEvents")).toHaveLength(
        recorder.events.length - sendCount + auditEvents.length,
      );
      await expectSummariesToMatchRecords(business);
    });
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
    for (const { id } of auditEvents) await recorder.recordEvent(`auditEvents/${id}`);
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

test("an audit event is stored although the summaries' write fails", async () => {
  const business = await createTestBusiness();
  const { orderId } = await addOrder(business.owner, { discountIdr: 2000 });
  const event = await createEventRecorder(business).recordEvent(`orders/${orderId}`);
  await waitUntil(() => expectSummariesToMatchRecords(business));
  await firestore.recursiveDelete(firestore.collection(`${business.path}/auditEvents`));
  jest.spyOn(FieldValue, "increment").mockImplementationOnce(() => {
    throw new Error("summary write failed");
  });

  await expect(deliverEvent(event)).rejects.toThrow("summary write failed");

  expect(await business.list("auditEvents")).toMatchObject([{ kind: "discount", amountIdr: 2000 }]);
});
