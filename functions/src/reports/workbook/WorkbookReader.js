import { getPeriodRange } from "../../../../domain/businessDate.js";
import { sumBy } from "../../../../domain/collections.js";
import { DomainError } from "../../../../domain/DomainError.js";
import { toRecord } from "../../../../domain/record.js";
import { EXPORTED_ORDER_FIELDS, PERIOD_FIELDS } from "../../../../domain/reports/exportFormats.js";
import { getBusinessReference } from "../../shared/firebase.js";

async function countMatches(query) {
  return (await query.count().get()).data().count;
}

/** Streams `query`, so that only the results of `mapRecord` stay in memory. */
async function readMatches(query, mapRecord = (record) => record) {
  const results = [];
  for await (const snapshot of query.stream()) results.push(mapRecord(toRecord(snapshot)));
  return results;
}

/** Reads a business's records for an export of one branch, or of all with a null `branchId`. */
export class WorkbookReader {
  static async create(businessId, branchId) {
    const reference = getBusinessReference(businessId);
    const allBranches = await readMatches(reference.collection("branches").orderBy("createdAt"));
    const branches = allBranches.filter(({ id }) => branchId === null || id === branchId);
    if (branches.length === 0) {
      throw new DomainError("input/invalid", `branchId ${branchId} does not exist`);
    }
    return new WorkbookReader(reference, branches);
  }

  constructor(businessReference, branches) {
    this.businessReference = businessReference;
    this.branches = branches;
  }

  getCollection(name) {
    return this.businessReference.collection(name);
  }

  queryCustomers() {
    return this.getCollection("customers").where("deleted", "==", false).orderBy("sortName");
  }

  listRangeQueries(collection, { firstDate, lastDate }) {
    const { branchField, dateField } = PERIOD_FIELDS[collection];
    return this.branches.map(({ id, timeZone }) =>
      this.getCollection(collection)
        .where(branchField, "==", id)
        .where(dateField, ">=", getPeriodRange(firstDate, timeZone).start)
        .where(dateField, "<", getPeriodRange(lastDate, timeZone).end)
        .orderBy(dateField),
    );
  }

  countCustomers() {
    return countMatches(this.queryCustomers());
  }

  async countDatedRecords(range) {
    const queries = Object.keys(PERIOD_FIELDS).flatMap((name) =>
      this.listRangeQueries(name, range),
    );
    return sumBy(await Promise.all(queries.map(countMatches)), (count) => count);
  }

  async readBusiness() {
    return toRecord(await this.businessReference.get());
  }

  /** Returns the records of `range`, or `mapRecord` of each, by branch and then by time. */
  async readRange(collection, range, mapRecord) {
    const queries = this.listRangeQueries(collection, range).map((query) =>
      collection === "orders" ? query.select(...EXPORTED_ORDER_FIELDS) : query,
    );
    return (await Promise.all(queries.map((query) => readMatches(query, mapRecord)))).flat();
  }

  async readDaySummaries({ firstDate, lastDate }) {
    const summaries = await readMatches(
      this.getCollection("summaries")
        .where("kind", "in", ["day", "privateDay"])
        .where("period", ">=", firstDate)
        .where("period", "<=", lastDate)
        .orderBy("period"),
      // The workbook shows none of these large maps.
      ({ branchId, period, totals: { minutelyRevenueIdr, services, staff, ...totals } }) => ({
        branchId,
        period,
        totals,
      }),
    );
    return summaries.filter(({ branchId }) => this.branches.some(({ id }) => id === branchId));
  }

  async readCustomerRecords() {
    const [customers, customerPackages, services] = await Promise.all([
      readMatches(this.queryCustomers()),
      readMatches(this.getCollection("customerPackages").where("remainingQty", ">", 0)),
      readMatches(this.getCollection("services")),
    ]);
    return { customers, customerPackages, services };
  }
}
