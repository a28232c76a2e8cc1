import { rebuildSummaries } from "../../../functions/src/reports/rebuildSummaries.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { createTestBusiness } from "../../support/business.js";
import {
  createEventRecorder,
  deliverEvent,
  expectSummariesToMatchRecords,
} from "../../support/summaryEvents.js";
import { addOrder } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let orderId;

async function addSummarizedOrder() {
  const order = await addOrder(business.owner);
  await waitUntil(() => expectSummariesToMatchRecords(business));
  return order;
}

async function readReceivables() {
  return (await business.read("summaries/tebet_receivables")).totals;
}

/** Runs `action` once, after the next rebuild has read the records and before it writes. */
function runBeforeRebuildWrite(action) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  const spy = jest.spyOn(firestore, "runTransaction").mockImplementation(async (run, options) => {
    if (!options?.readOnly) {
      spy.mockRestore();
      await action();
    }
    return runTransaction(run, options);
  });
}

beforeEach(async () => {
  business = await createTestBusiness();
  ({ orderId } = await addSummarizedOrder());
});

test("an event that arrives after the rebuild counted its write adds nothing", async () => {
  const event = await createEventRecorder(business).recordEvent(`orders/${orderId}`);
  await rebuildSummaries(business.id);

  await deliverEvent(event);

  expect(await readReceivables()).toEqual({ balanceIdr: 24500, orderCount: 1 });
});

test("an order that is saved during the rebuild counts once", async () => {
  runBeforeRebuildWrite(addSummarizedOrder);

  await rebuildSummaries(business.id);

  expect(await readReceivables()).toEqual({ balanceIdr: 49000, orderCount: 2 });
});

test("rebuilds between sales, whose events are in flight, count each sale once", async () => {
  for (let index = 0; index < 4; index += 1) {
    await Promise.all([addOrder(business.owner), rebuildSummaries(business.id)]);
  }

  await addSummarizedOrder();

  expect(await readReceivables()).toEqual({ balanceIdr: 147000, orderCount: 6 });
});

test("a rebuild stops when a later one has started", async () => {
  await business.seed("summaries/tebet_receivables", { totals: { balanceIdr: 1 } });
  runBeforeRebuildWrite(() => rebuildSummaries(business.id));

  await expect(rebuildSummaries(business.id)).rejects.toThrow("superseded");

  expect(await readReceivables()).toEqual({ balanceIdr: 24500, orderCount: 1 });
});

test("repairs a wrong summary and deletes one without records", async () => {
  await business.seed("summaries/tebet_receivables", { totals: { balanceIdr: 1 } });
  await business.seed("summaries/tebet_2020-01", { totals: { revenueIdr: 5000 } });

  await rebuildSummaries(business.id);

  await expectSummariesToMatchRecords(business);
});

test("rejects an unknown business", async () => {
  await expect(rebuildSummaries("unknown")).rejects.toThrow('businessId "unknown" does not exist');
});
