import { BUSINESSES } from "./catalog.js";
import { writeDocuments } from "./support.js";
import { createTradingHistory } from "./tradingHistory.js";
import { listDocuments, toRecordArrays } from "./tradingRecords.js";

/** Writes Melati Laundry's history, and returns an array of records for each collection. */
export async function seedTrading({ now }) {
  const records = toRecordArrays(createTradingHistory(now));
  const openCashSessions = records.cashSessions
    .filter(({ status }) => status === "open")
    .map(({ id, staffId }) => ({ id: staffId, sessionId: id }));
  const customerPhones = records.customers
    .filter(({ phone }) => phone)
    .map(({ id, phone }) => ({ id: phone, customerId: id }));

  await writeDocuments(
    listDocuments({ ...records, openCashSessions, customerPhones }, BUSINESSES[0].id),
  );
  return records;
}
