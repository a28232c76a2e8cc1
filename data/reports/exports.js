import { getCountFromServer, orderBy, query, where } from "firebase/firestore";
import { sumBy } from "../../domain/collections.js";
import { DomainError } from "../../domain/DomainError.js";
import { PERIOD_FIELDS } from "../../domain/reports/exportFormats.js";
import { whereInPeriod } from "../queryConstraints.js";
import { readPages } from "../readPages.js";
import { getBusinessCollection } from "../references.js";

const EXPORT_PAGE_SIZE = 250;

function listExportQueries(client, { collection, period, branches }) {
  const records = getBusinessCollection(client, collection);
  if (collection === "customers") {
    return [query(records, where("deleted", "==", false), orderBy("sortName"))];
  }
  const { branchField, dateField } = PERIOD_FIELDS[collection];
  return branches.map(({ id, timeZone }) =>
    query(
      records,
      where(branchField, "==", id),
      ...whereInPeriod(dateField, period, timeZone),
      orderBy(dateField),
    ),
  );
}

/** Sales include quantity packages, so their payments follow the orders. */
function listPackageSaleQueries(client, filter) {
  if (filter.collection !== "orders" || !filter.hasPrepaid) return [];
  return listExportQueries(client, { ...filter, collection: "payments" }).map((paymentQuery) =>
    query(paymentQuery, where("prepaidKind", "==", "packageSale")),
  );
}

/**
 * Reads the records of `filter`, `{ collection, period, branches, hasPrepaid }`, one page at a time,
 * and returns `toRow(record)` for each. Returns null once `signal` is aborted.
 */
export async function readExportRows(client, filter, { toRow, onProgress, signal }) {
  const queries = [...listExportQueries(client, filter), ...listPackageSaleQueries(client, filter)];
  const counts = await Promise.all(queries.map((recordQuery) => getCountFromServer(recordQuery)));
  const totalCount = sumBy(counts, (snapshot) => snapshot.data().count);
  if (totalCount === 0) {
    throw new DomainError("export/empty", `no ${filter.collection} in period ${filter.period}`);
  }

  const rows = [];
  for (const recordQuery of queries) {
    await readPages(recordQuery, {
      pageSize: EXPORT_PAGE_SIZE,
      signal,
      onPageStart: () => onProgress({ rowCount: rows.length, totalCount }),
      onRecords: (records) => rows.push(...records.map((record) => toRow(record))),
    });
  }
  return signal.aborted ? null : rows;
}
