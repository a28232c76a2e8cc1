// Builds the app's own commits as plain lists, so that a rules test can alter one write.
import { serverTimestamp, writeBatch } from "firebase/firestore";
import { applyWrites } from "../../data/applyWrites.js";
import { planOrderRevision } from "../../domain/orders/planOrderRevision.js";
import { createId } from "./clients.js";

/** Returns the writes that `write(transaction)` makes, without committing them. */
export function recordWrites(write) {
  const writes = [];
  const createRecorder = (method) => (reference, fields) =>
    writes.push({ method, reference, fields });
  write({ set: createRecorder("set"), update: createRecorder("update") });
  return writes;
}

export function recordPlan(client, plan) {
  return recordWrites((transaction) => applyWrites(client, transaction, plan.writes));
}

/** Returns the writes of an order's next revision, without the checks of the app's operations. */
export async function recordRevision(business, client, { orderId, sessionId, fields, payment }) {
  const records = {
    business: { pointsPerIdr: 0.01 },
    staff: client.staff,
    order: await business.read(`orders/${orderId}`),
    cashSession: payment && (await business.read(`cashSessions/${sessionId}`)),
  };
  const payments = payment ? [{ id: createId(), kind: "payment", method: "cash", ...payment }] : [];
  const change = { orderId, fields, payments, at: serverTimestamp() };
  return recordPlan(client, planOrderRevision(records, change));
}

export function omitCollection(writes, collectionId) {
  return writes.filter(({ reference }) => reference.parent.id !== collectionId);
}

/** `fieldsByCollection` maps a collection id to the fields that replace those of its writes. */
export function overrideFields(writes, fieldsByCollection) {
  return writes.map((write) => ({
    ...write,
    fields: { ...write.fields, ...fieldsByCollection[write.reference.parent.id] },
  }));
}

/** Commits `writes` as the client whose references they hold. */
export function commitWrites(writes) {
  const batch = writeBatch(writes[0].reference.firestore);
  for (const { method, reference, fields } of writes) batch[method](reference, fields);
  return batch.commit();
}
