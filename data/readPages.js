import { getDocsFromServer, limit, query, startAfter } from "firebase/firestore";
import { toRecord } from "../domain/record.js";
import { readAcrossReconnections } from "./connection.js";

/** Calls `onRecords(records)` for each page of `orderedQuery`, until its end or an aborted `signal`. */
export async function readPages(orderedQuery, { pageSize, signal, onPageStart, onRecords }) {
  let pageQuery = query(orderedQuery, limit(pageSize));
  while (!signal?.aborted) {
    onPageStart?.();
    const { docs } = await readAcrossReconnections(orderedQuery.firestore, () =>
      getDocsFromServer(pageQuery),
    );
    onRecords(docs.map(toRecord));
    if (docs.length < pageSize) return;
    pageQuery = query(pageQuery, startAfter(docs.at(-1)));
  }
}
