import { createOrder, editOrder } from "../../../../data/orders/commands.js";
import { settleOrders } from "../../../../data/payments/commands.js";
import {
  adjustDeposit,
  payOutDeposit,
  sellPackage,
  topUpDeposit,
  voidPrepaidSale,
} from "../../../../data/prepaid/commands.js";
import { sumBy } from "../../../../domain/collections.js";
import { toLineInput } from "../../../../domain/orders/orderInputSchemas.js";
import {
  calculateCorrectedPricing,
  calculateOrderPricing,
  createOrderLine,
} from "../../../../domain/orders/orderPricing.js";
import { getBalances, getPaidDeposit } from "../../../../domain/prepaid/balances.js";
import { SALE_KINDS } from "../../../../domain/prepaid/entry.js";
import {
  coverLines,
  listAvailablePackages,
  toPackageInput,
} from "../../../../domain/prepaid/packageUse.js";
import { KILOAN } from "../../business.js";
import { DEPOSIT_TERMS, fromDeposit, inCash, QUANTITY_TERMS } from "../../prepaid.js";
import { addCustomer } from "../../trading.js";
import { pickOrder, pickRecent, REASON } from "../choices.js";
import { ORDERS_AREA, ROUNDING } from "./orders.js";
import { createPaymentEffect, PAYMENTS_AREA } from "./payments.js";
import { comparePrepaidRecords } from "./prepaidInvariants.js";

// Few customers with small balances, so that branches compete for the last of them.
const CUSTOMER_COUNT = 2;
const SERVICE = { ...KILOAN, id: "prepaid-kiloan", priceIdr: 7250 };
const PACKAGES = [
  { ...QUANTITY_TERMS, id: "quantity", qty: 11, priceIdr: 70000, serviceIds: [SERVICE.id] },
  { ...DEPOSIT_TERMS, id: "deposit", priceIdr: 30000, bonusIdr: 15000 },
];

async function seedPrepaid(business) {
  const seedRecord = (collection, { id, ...fields }) =>
    business.seed(`${collection}/${id}`, fields);
  await Promise.all([
    seedRecord("services", SERVICE),
    ...PACKAGES.map((terms) => seedRecord("packages", { ...terms, archived: false, revision: 1 })),
  ]);
  const prepaidCustomerIds = await Promise.all(
    Array.from({ length: CUSTOMER_COUNT }, () => addCustomer(business.owner)),
  );
  return { prepaidCustomerIds };
}

/** Returns `{ balances, input }` for a random customer, where `input` holds the common fields. */
function pickCustomer({ random, branch, sessionId, prepaidCustomerIds, records }) {
  const customerId = random.pickItem(prepaidCustomerIds);
  const balances = getBalances(records.customers.find(({ id }) => id === customerId));
  return { balances, input: { customerId, branchId: branch.id, sessionId } };
}

function createTopUpInput(context) {
  const amountIdr = context.random.nextInteger(10, 60) * 1000;
  return { ...pickCustomer(context).input, amountIdr, tenders: [inCash(100000)] };
}

function createSaleInput(context) {
  const { id: packageId, priceIdr } = context.random.pickItem(PACKAGES);
  const tenders = [{ method: "qris", tenderedIdr: priceIdr }];
  return { ...pickCustomer(context).input, packageId, expectedRevision: 1, tenders };
}

function createCoveredLines(random, packages, savedLines) {
  const lines = [createOrderLine(SERVICE, random.nextInteger(50, 900) / 100)];
  const availablePackages = listAvailablePackages(packages, new Date(), savedLines);
  const coveredLines = coverLines(lines, { availablePackages, usePackages: true });
  const input = { ...toPackageInput(coveredLines, true), lines: lines.map(toLineInput) };
  return { coveredLines, input };
}

/** Pays what the deposit covers. Sometimes cash pays the rest, and its surplus is topped up. */
function createDepositPayment(random, { depositIdr }, balanceIdr) {
  const amountIdr = Math.min(depositIdr, balanceIdr);
  const tenders = amountIdr > 0 ? [fromDeposit(amountIdr)] : [];
  return amountIdr < balanceIdr && random.nextBoolean(0.5)
    ? { tenders: [...tenders, inCash(balanceIdr - amountIdr + 5000)], surplusToDeposit: true }
    : { tenders };
}

function createOrderInput(context) {
  const { balances, input } = pickCustomer(context);
  const { coveredLines, input: linesInput } = createCoveredLines(context.random, balances.packages);
  const expectedTotalIdr = calculateOrderPricing({
    lines: coveredLines,
    rounding: ROUNDING,
  }).totalIdr;
  const payment = createDepositPayment(context.random, balances, expectedTotalIdr);
  return { ...input, ...linesInput, ...payment, expectedTotalIdr };
}

function createEditInput(context) {
  const order = pickOrder(
    context,
    ({ status, lines }) => status === "received" && lines[0]?.serviceId === SERVICE.id,
  );
  if (!order) return null;
  const packages = context.records.customerPackages.filter(
    ({ customerId }) => customerId === order.customerId,
  );
  const { coveredLines, input } = createCoveredLines(context.random, packages, order.lines);
  return {
    ...input,
    orderId: order.id,
    expectedRevision: order.revision,
    expectedTotalIdr: calculateCorrectedPricing(order, coveredLines).totalIdr,
    reason: REASON,
  };
}

function createSettlementInput(context) {
  const { balances, input } = pickCustomer(context);
  const orders = context.records.orders.filter(
    ({ customerId, branchId, hasBalance }) =>
      customerId === input.customerId && branchId === input.branchId && hasBalance,
  );
  if (orders.length === 0 || balances.depositIdr === 0) return null;
  const expectedBalanceIdr = sumBy(orders, ({ balanceIdr }) => balanceIdr);
  return {
    ...createDepositPayment(context.random, balances, expectedBalanceIdr),
    orderIds: orders.map(({ id }) => id),
    sessionId: input.sessionId,
    expectedBalanceIdr,
  };
}

function createVoidInput(context) {
  const entry = pickRecent(context, "prepaidLedger", ({ kind }) => SALE_KINDS.includes(kind));
  return entry && { entryId: entry.id, reason: REASON };
}

/** Returns the input of an owner's correction, with `createFields(paidIdr)`. */
function createCorrectionInput(context, createFields) {
  const { balances, input } = pickCustomer(context);
  const paidIdr = getPaidDeposit(balances);
  if (context.client.staff.role !== "owner" || paidIdr === 0) return null;
  return {
    ...input,
    ...createFields(paidIdr),
    expectedDepositIdr: balances.depositIdr,
    reason: REASON,
  };
}

function findOperation({ operations }, command) {
  return operations.find((operation) => operation.command === command);
}

function listSaleEffects({ saveId, input, result }) {
  return [
    [`prepaid entry ${saveId}`, 1],
    createPaymentEffect(saveId, input.tenders, result.changeIdr),
  ];
}

export const PREPAID_AREA = {
  collections: ["customerPackages", "prepaidLedger"],
  visibleCollections: {
    customers: "createdAt",
    customerPackages: "createdAt",
    prepaidLedger: "createdAt",
  },
  setUp: seedPrepaid,
  operations: [
    {
      command: topUpDeposit,
      weight: 2,
      createInput: createTopUpInput,
      listEffects: listSaleEffects,
    },
    { command: sellPackage, weight: 3, createInput: createSaleInput, listEffects: listSaleEffects },
    { ...findOperation(ORDERS_AREA, createOrder), weight: 8, createInput: createOrderInput },
    { ...findOperation(ORDERS_AREA, editOrder), weight: 2, createInput: createEditInput },
    {
      ...findOperation(PAYMENTS_AREA, settleOrders),
      weight: 2,
      createInput: createSettlementInput,
    },
    {
      command: voidPrepaidSale,
      weight: 1,
      createInput: createVoidInput,
      listEffects: ({ input: { entryId } }) => [
        [`prepaid entry ${entryId}-void`, 1],
        [`payment ${entryId}-1-void`, 1],
      ],
    },
    {
      command: payOutDeposit,
      weight: 1,
      createInput: (context) =>
        createCorrectionInput(context, (amountIdr) => ({ amountIdr, method: "cash" })),
      listEffects: ({ saveId, input }) => [
        [`prepaid entry ${saveId}`, 1],
        [`payments of save ${saveId}`, -input.amountIdr],
      ],
    },
    {
      command: adjustDeposit,
      weight: 1,
      createInput: (context) =>
        createCorrectionInput(context, (paidIdr) => ({ paidIdr: paidIdr + 1000, bonusIdr: 5000 })),
      listEffects: ({ saveId }) => [[`prepaid entry ${saveId}`, 1]],
    },
  ],
  // A surplus counts in the payments of its order's save.
  listStoredEffects: ({ prepaidLedger }) =>
    prepaidLedger
      .filter(({ id, orderId }) => orderId === null && !id.endsWith("-surplus"))
      .map(({ id }) => [`prepaid entry ${id}`, 1]),
  compareRecords: comparePrepaidRecords,
};
