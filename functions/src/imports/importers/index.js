// An importer holds what is particular to one kind of record:
// - `readContext(scope, { settings, records })` reads what a preview needs, with `storedRecords`.
// - `prepareRecord(context, record)` splits a parsed record into its `profile` and `balances`.
// - `toNameKey(name)` is equal for the names that match.
// - `compareWithStored(context, row, candidate)` returns the `missingBalances` of a match, and the
//   `target` that can receive them. `isChanged` marks a row that differs from its earlier import.
//   The row's entry keeps any `entryFields` for later imports.
// - `reserveRecord(context, row)`, if defined, rejects a new record that conflicts with earlier rows.
// - `summarizeBalances(balances)` and `describeAssumptions(context, rows)` serve the preview.
// - `commitEntries` and `undoEntries` take `(transaction, { importRecord, staff }, entries)` for up
//   to CHUNK_SIZE entries, and return `{ entry, error }` for each. One with an error wrote nothing.
import * as customers from "./customers.js";
import * as members from "./members.js";
import * as services from "./services.js";

export const IMPORTERS = { customers, members, services };
