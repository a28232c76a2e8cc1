import { toRecord } from "../../../domain/record.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { applyRecordChange } from "./applyRecordChange.js";

/** Defines the trigger that keeps the summaries and audit events of `collection`'s records. */
export function defineRecordTrigger(collection) {
  const toRecords = (snapshot) => ({ [collection]: snapshot.exists ? [toRecord(snapshot)] : [] });
  return defineTrigger({ eventType: "written", document: `${collection}/{recordId}` }, (event) =>
    applyRecordChange(event, {
      previousRecords: toRecords(event.data.before),
      records: toRecords(event.data.after),
    }),
  );
}
