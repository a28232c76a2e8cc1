import {
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
} from "firebase/firestore";
import { createCashBookRows, createMatrixRows } from "../../domain/community/csvRows.js";
import { toRecord } from "../../domain/record.js";
import { getCashBookReference, getCommunityCollection } from "./references.js";

const EXPORT_PAGE_SIZE = 500;

async function readAllRecords(orderedQuery) {
  const documents = [];
  for (;;) {
    const cursor = documents.length > 0 ? [startAfter(documents.at(-1))] : [];
    const page = await getDocsFromServer(query(orderedQuery, ...cursor, limit(EXPORT_PAGE_SIZE)));
    documents.push(...page.docs);
    if (page.size < EXPORT_PAGE_SIZE) return documents.map(toRecord);
  }
}

async function readMatrixRows(client, { communityId, today }) {
  const accounts = getCommunityCollection(client, communityId, "memberAccounts");
  return createMatrixRows(await readAllRecords(query(accounts, orderBy("memberNumber"))), today);
}

async function readCashBookRows(client, { communityId }) {
  const entryCollection = getCommunityCollection(client, communityId, "cashEntries");
  const [cashBookSnapshot, entries] = await Promise.all([
    getDocFromServer(getCashBookReference(client, { communityId })),
    readAllRecords(query(entryCollection, orderBy("date"), orderBy("createdAt"))),
  ]);
  return createCashBookRows(toRecord(cashBookSnapshot), entries);
}

/** Returns the CSV rows of the whole `table`, which is "matrix" or "cashBook". */
export function readExportRows(client, { table, ...params }) {
  return table === "matrix" ? readMatrixRows(client, params) : readCashBookRows(client, params);
}
