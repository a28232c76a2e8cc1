import { gunzipSync, gzipSync } from "node:zlib";
import { DomainError } from "../../../domain/DomainError.js";
import { isImportRunning } from "../../../domain/imports/importStatus.js";
import { toRecord } from "../../../domain/record.js";
import { runAdminTransaction } from "../community/support/CommunityTransaction.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

/** Compressed, so that all the chunks of an import fit in the one commit that starts it. */
export function encodeChunk(entries, { isCommitted }) {
  return { isCommitted, content: gzipSync(JSON.stringify(entries)) };
}

export function decodeChunk(snapshot) {
  return JSON.parse(gunzipSync(snapshot.get("content")));
}

/** One import of a kind runs at a time, because each is matched against all the earlier ones. */
export function assertNoRunningImport(importRecords) {
  const runningImport = importRecords.find(isImportRunning);
  if (!runningImport) return;
  throw new DomainError(
    "import/unfinished",
    `import ${runningImport.id} is ${runningImport.status}`,
  );
}

/** The imports of `staff`'s business, or of the community `communityId` when that is not null. */
export class ImportScope {
  constructor(staff, communityId) {
    this.staff = staff;
    this.communityId = communityId;
    this.reference = communityId
      ? firestore.doc(`communities/${communityId}`)
      : getBusinessReference(staff.businessId);
  }

  /**
   * Runs `operation(transaction)`, where `transaction` has at least `firestoreTransaction`,
   * `reference` and `now`. For a community it is a CommunityTransaction, which checks the role.
   */
  runTransaction(operation) {
    if (this.communityId) return runAdminTransaction(this.communityId, this.staff, operation);
    return firestore.runTransaction((firestoreTransaction) =>
      operation({ firestoreTransaction, reference: this.reference, now: new Date() }),
    );
  }

  getImportReference(importId) {
    return this.reference.collection("imports").doc(importId);
  }

  getChunkReference(importId, chunkId) {
    return this.getImportReference(importId).collection("chunks").doc(String(chunkId));
  }

  async requireImport({ firestoreTransaction }, importId) {
    const importRecord = toRecord(
      await firestoreTransaction.get(this.getImportReference(importId)),
    );
    if (!importRecord) throw new DomainError("import/not-found", `importId ${importId} is unknown`);
    return importRecord;
  }

  async listImports({ firestoreTransaction }, kind) {
    const query = this.reference.collection("imports").where("kind", "==", kind);
    return (await firestoreTransaction.get(query)).docs.map(toRecord);
  }

  /** Returns the entries of `importRecords` that are in effect, with `importId` and `settings`. */
  async listCommittedEntries(importRecords) {
    const entryLists = importRecords.map(async ({ id, settings, status }) => {
      const { docs } = await this.getImportReference(id).collection("chunks").get();
      return docs
        .filter((snapshot) => snapshot.get("isCommitted"))
        .flatMap(decodeChunk)
        .filter(({ action }) => action !== "skip" || status !== "undone")
        .sort((first, second) => first.rowNumber - second.rowNumber)
        .map((entry) => ({ ...entry, importId: id, settings }));
    });
    return (await Promise.all(entryLists)).flat();
  }
}
