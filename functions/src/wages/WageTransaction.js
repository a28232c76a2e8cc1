import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { EMPTY_WAGE_ACCOUNT } from "../../../domain/wages/wageAccount.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

export const PIECE_RATES_PATH = "wageSettings/pieceRates";

/** An Admin transaction whose paths are relative to one business. */
export class WageTransaction {
  static run(businessId, callback, options) {
    return firestore.runTransaction(
      (transaction) => callback(new WageTransaction(transaction, businessId)),
      options,
    );
  }

  constructor(adminTransaction, businessId) {
    this.adminTransaction = adminTransaction;
    this.businessReference = getBusinessReference(businessId);
  }

  getReference(path) {
    return firestore.doc(`${this.businessReference.path}/${path}`);
  }

  async read(path) {
    return toRecord(await this.adminTransaction.get(this.getReference(path)));
  }

  async list(query) {
    return (await this.adminTransaction.get(query)).docs.map(toRecord);
  }

  listCollection(name) {
    return this.list(this.businessReference.collection(name));
  }

  create(path, fields) {
    this.adminTransaction.create(this.getReference(path), fields);
  }

  set(path, fields) {
    this.adminTransaction.set(this.getReference(path), fields);
  }

  update(path, fields) {
    this.adminTransaction.update(this.getReference(path), fields);
  }

  /** Also returns deactivated and former staff, who can still be owed wages. */
  async readStaff(staffId) {
    const staff = await this.read(`staff/${staffId}`);
    if (!staff) throw new DomainError("staff/not-found", `staffId ${staffId} does not exist`);
    return staff;
  }

  /** The document is created by its first write, which can be a shift correction's single field. */
  async readAccount(staffId) {
    const snapshot = await this.adminTransaction.get(this.getReference(`wageAccounts/${staffId}`));
    return { ...EMPTY_WAGE_ACCOUNT, ...snapshot.data() };
  }

  writeAccount(staffId, account) {
    this.set(`wageAccounts/${staffId}`, account);
  }

  async readPieceRates() {
    return (await this.read(PIECE_RATES_PATH))?.ratesIdr ?? {};
  }
}
