import { getDocFromServer, orderBy, query } from "firebase/firestore";
import { createCashBookRows, createMatrixRows } from "../../domain/community/csvRows.js";
import { toRecord } from "../../domain/record.js";
import { readPages } from "../readPages.js";
import { getCashBookReference, getCommunityCollection } from "./references.js";

const EXPORT_PAGE_SIZE = 500;

async function readAllRecords(orderedQuery) {
  const records = [];
  await readPages(orderedQuery, {
    pageSize: EXPORT_PAGE_SIZE,
    onRecords: (pageRecords) => records.push(...pageRecords),
  });
  return records;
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
export function readCommunityExportRows(client, { table, ...params }) {
  return table === "matrix" ? readMatrixRows(client, params) : readCashBookRows(client, params);
}
