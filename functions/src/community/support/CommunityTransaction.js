import { FieldValue } from "firebase-admin/firestore";
import { isDeepStrictEqual } from "node:util";
import { getBusinessDate, getBusinessMonth } from "../../../../domain/businessDate.js";
import { OVERVIEW_ID } from "../../../../domain/community/overview.js";
import { assertAdmin } from "../../../../domain/community/roles.js";
import { DomainError } from "../../../../domain/DomainError.js";
import { toRecord } from "../../../../domain/record.js";
import { firestore } from "../../shared/firebase.js";

/**
 * A Firestore transaction scoped to one community. Operations replace `overview` as they change
 * member accounts, and runCommunityTransaction writes it once.
 */
export class CommunityTransaction {
  community = null;
  overview = null;
  now = new Date();

  constructor(firestoreTransaction, communityId) {
    this.firestoreTransaction = firestoreTransaction;
    this.reference = firestore.doc(`communities/${communityId}`);
  }

  get today() {
    return getBusinessDate(this.now, this.community.timeZone);
  }

  get currentPeriod() {
    return getBusinessMonth(this.now, this.community.timeZone);
  }

  /** Leaves `community` and `overview` null when the community does not exist. */
  async loadCommunity() {
    const overviewReference = this.getReference("overviews", OVERVIEW_ID);
    const snapshots = await this.firestoreTransaction.getAll(this.reference, overviewReference);
    [this.community, this.overview] = snapshots.map(toRecord);
  }

  getCollection(collectionName) {
    return this.reference.collection(collectionName);
  }

  getReference(collectionName, id) {
    return this.getCollection(collectionName).doc(id);
  }

  async queryRecords(query) {
    return (await this.firestoreTransaction.get(query)).docs.map(toRecord);
  }

  findRecords(collectionName, field, value) {
    return this.queryRecords(this.getCollection(collectionName).where(field, "==", value));
  }

  async readRecord(collectionName, id) {
    return toRecord(await this.firestoreTransaction.get(this.getReference(collectionName, id)));
  }

  /** Returns one record for each distinct id, and throws when one is missing. */
  async requireRecords(collectionName, ids) {
    if (ids.length === 0) return [];
    const references = [...new Set(ids)].map((id) => this.getReference(collectionName, id));
    const snapshots = await this.firestoreTransaction.getAll(...references);
    const missingSnapshot = snapshots.find((snapshot) => !snapshot.exists);
    if (missingSnapshot) {
      throw new DomainError("community/not-found", `${missingSnapshot.ref.path} does not exist`);
    }
    return snapshots.map(toRecord);
  }

  async requireRecord(collectionName, id) {
    const [record] = await this.requireRecords(collectionName, [id]);
    return record;
  }

  createRecord(collectionName, { id, ...fields }) {
    this.firestoreTransaction.create(this.getReference(collectionName, id), fields);
  }

  /** Writes the fields that differ from `previousRecord`; without one, creates `record`. */
  saveRecord(collectionName, previousRecord, record) {
    if (!previousRecord) {
      this.createRecord(collectionName, record);
      return;
    }
    const changedEntries = Object.entries(record).filter(
      ([field, value]) => !isDeepStrictEqual(value, previousRecord[field]),
    );
    if (changedEntries.length === 0) return;
    const reference = this.getReference(collectionName, record.id);
    this.firestoreTransaction.update(reference, Object.fromEntries(changedEntries));
  }

  deleteRecord(collectionName, id) {
    this.firestoreTransaction.delete(this.getReference(collectionName, id));
  }

  /** Adds the difference between `previousTotals` and `totals` to a record, without reading it. */
  incrementTotals(collectionName, id, { previousTotals, totals }) {
    const increments = Object.entries(totals)
      .filter(([field, total]) => total !== previousTotals[field])
      .map(([field, total]) => [field, FieldValue.increment(total - previousTotals[field])]);
    if (increments.length === 0) return;
    this.firestoreTransaction.update(
      this.getReference(collectionName, id),
      Object.fromEntries(increments),
    );
  }

  updateRecords(collectionName, records, changes) {
    for (const record of records)
      this.saveRecord(collectionName, record, { ...record, ...changes });
  }

  updateCommunity(changes) {
    this.community = { ...this.community, ...changes };
    this.firestoreTransaction.update(this.reference, changes);
  }

  updateOverview(changes) {
    this.overview = { ...this.overview, ...changes };
  }

  /** Increments the overview's sequence `field`, and returns its new value. */
  advanceSequence(field) {
    this.updateOverview({ [field]: this.overview[field] + 1 });
    return this.overview[field];
  }
}

/** Runs `operation(transaction)` on an existing community, and returns its result. */
export function runCommunityTransaction(communityId, operation) {
  return firestore.runTransaction(async (firestoreTransaction) => {
    const transaction = new CommunityTransaction(firestoreTransaction, communityId);
    await transaction.loadCommunity();
    if (!transaction.community) {
      throw new DomainError("community/not-found", `community ${communityId} does not exist`);
    }
    const previousOverview = transaction.overview;
    const result = await operation(transaction);
    transaction.saveRecord("overviews", previousOverview, transaction.overview);
    return result;
  });
}

/** Checks the role inside the transaction, so that a change of roles takes effect at once. */
export function runAdminTransaction(communityId, staff, operation) {
  return runCommunityTransaction(communityId, (transaction) => {
    assertAdmin(transaction.community, staff.businessId);
    return operation(transaction);
  });
}
