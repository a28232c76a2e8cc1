import { createOrder, editOrder } from "../../data/orders/commands.js";
import { savePackage, sellPackage, topUpDeposit } from "../../data/prepaid/commands.js";
import { createBalances, getBalances } from "../../domain/prepaid/balances.js";
import { createValidity } from "../../domain/prepaid/customerPackage.js";
import { createTestBusiness, KILOAN } from "./business.js";
import { createId } from "./clients.js";
import { addCashSession, addCustomer, createOrderInput } from "./trading.js";

export const QUANTITY_TERMS = {
  kind: "quantity",
  name: "Paket Hemat",
  priceIdr: 300000,
  unit: "kg",
  qty: 50,
  serviceIds: [KILOAN.id],
  validDayCount: 30,
};

export const DEPOSIT_TERMS = {
  kind: "deposit",
  name: "Deposit Hemat",
  priceIdr: 200000,
  bonusIdr: 20000,
};

export function fromDeposit(tenderedIdr) {
  return { method: "deposit", tenderedIdr };
}

export function inCash(tenderedIdr) {
  return { method: "cash", tenderedIdr };
}

/** A business whose cashier has an open session in Tebet, with actions for one customer. */
export class PrepaidShop {
  static async create(businessFields) {
    const business = await createTestBusiness(businessFields);
    const cashier = await business.addStaff("cashier");
    const [sessionId, customerId] = await Promise.all([
      addCashSession(cashier),
      addCustomer(cashier, { phone: "0812 0000 0142" }),
    ]);
    return Object.assign(new PrepaidShop(), { business, cashier, sessionId, customerId });
  }

  createSaleInput(fields) {
    const { customerId, sessionId } = this;
    return { saveId: createId(), branchId: "tebet", customerId, sessionId, ...fields };
  }

  topUp(amountIdr, fields) {
    const input = this.createSaleInput({ amountIdr, tenders: [inCash(amountIdr)], ...fields });
    return topUpDeposit(this.cashier, input);
  }

  async addPackage(terms = QUANTITY_TERMS) {
    const packageId = createId();
    await savePackage(this.business.owner, { packageId, expectedRevision: 0, terms });
    return packageId;
  }

  /** The result's `entryId` is also the id of the customer's package. */
  async sellNewPackage(terms = QUANTITY_TERMS, fields = {}) {
    const packageId = await this.addPackage(terms);
    const tenders = [inCash(terms.priceIdr)];
    const input = this.createSaleInput({ packageId, expectedRevision: 1, tenders, ...fields });
    return sellPackage(this.cashier, input);
  }

  saveOrder(measuredQty, expectedTotalIdr, fields) {
    const { cashier, customerId } = this;
    const lines = [{ serviceId: KILOAN.id, measuredQty }];
    return createOrder(
      cashier,
      createOrderInput({ customerId, lines, expectedTotalIdr, ...fields }),
    );
  }

  async editWeight(orderId, measuredQty, expectedTotalIdr, fields) {
    const { revision } = await this.business.read(`orders/${orderId}`);
    return editOrder(this.business.owner, {
      saveId: createId(),
      orderId,
      expectedRevision: revision,
      expectedTotalIdr,
      lines: [{ serviceId: KILOAN.id, measuredQty }],
      reason: "Salah timbang",
      ...fields,
    });
  }

  /** Changes a package's last day without a ledger entry, as the passing of time would. */
  async setValidThrough(customerPackageId, validThrough) {
    const validity = createValidity(validThrough, "WIB");
    const balances = await this.readBalances();
    const packages = balances.packages.map((copy) =>
      copy.id === customerPackageId ? { ...copy, ...validity } : copy,
    );
    await this.business.seed(`customerPackages/${customerPackageId}`, validity);
    await this.business.seed(`customers/${this.customerId}`, {
      prepaid: createBalances({ ...balances, packages }),
    });
  }

  readCustomer(customerId = this.customerId) {
    return this.business.read(`customers/${customerId}`);
  }

  async readBalances(customerId) {
    return getBalances(await this.readCustomer(customerId));
  }

  async readDeposit(customerId) {
    return (await this.readBalances(customerId)).depositIdr;
  }

  async readRemainingQuantities(customerId) {
    return (await this.readBalances(customerId)).packages.map(({ remainingQty }) => remainingQty);
  }

  async readSessionTotals(sessionId = this.sessionId) {
    return (await this.business.read(`cashSessions/${sessionId}`)).paymentTotalsIdr;
  }
}
