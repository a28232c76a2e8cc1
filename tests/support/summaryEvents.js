import { calculateSummaries, mergeSummaries } from "../../domain/reports/calculateSummaries.js";
import { SUMMARIZED_COLLECTIONS } from "../../domain/reports/summarySources.js";
import {
  summarizeAuditEvent,
  summarizeExpense,
  summarizeOrder,
} from "../../functions/src/reports/index.js";
import { firestore } from "../../functions/src/shared/firebase.js";
import { createId } from "./clients.js";

const TRIGGERS = {
  auditEvents: summarizeAuditEvent,
  orders: summarizeOrder,
  expenses: summarizeExpense,
};

/** Returns `{ events, recordEvent(path) }`. Each event is a document's change since the last call. */
export function createEventRecorder(business) {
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

export function deliverEvent(event) {
  return TRIGGERS[event.data.after.ref.parent.id].run(event);
}

export async function expectSummariesToMatchRecords(business) {
  const entries = SUMMARIZED_COLLECTIONS.map(async (name) => [name, await business.list(name)]);
  const expected = calculateSummaries(Object.fromEntries(await Promise.all(entries)));
  const summaries = await business.list("summaries");
  expect(expected).not.toEqual([]);
  expect(mergeSummaries(summaries)).toEqual(expected);
}
