import { cancelOrder, createOrder, editOrder } from "../../../../data/orders/commands.js";
import { SERVICES } from "../../../../dev/demoData/catalog.js";
import { changesPricing } from "../../../../domain/orders/orderEdit.js";
import { toDeductionsInput, toLineInput } from "../../../../domain/orders/orderInputSchemas.js";
import {
  calculateCorrectedPricing,
  calculateOrderPricing,
  createDeductions,
  createOrderLine,
} from "../../../../domain/orders/orderPricing.js";
import { seedDocuments } from "../../database.js";
import { createTenders, pickOpenOrder, pickOrder, REASON } from "../choices.js";
import { sumWhere } from "../sumWhere.js";
import { listCorrectionEffects } from "./corrections.js";
import { createPaymentEffect } from "./payments.js";

// With these prices, many subtotals need rounding.
const CATALOG = SERVICES.map((service) => ({ ...service, priceIdr: service.priceIdr + 250 }));
const REWARD = { id: "voucher", name: "Voucher", costPoints: 300, discountIdr: 20000 };
export const ROUNDING = { stepIdr: 500, mode: "nearest" };

async function seedCatalog(business) {
  const seedRecord = (collection, { id, ...fields }) =>
    business.seed(`${collection}/${id}`, fields);
  await Promise.all([
    seedDocuments({ [business.path]: { rounding: ROUNDING } }),
    seedRecord("rewards", REWARD),
    ...CATALOG.map((service) => seedRecord("services", service)),
  ]);
}

function createLines(random) {
  return Array.from({ length: random.nextInteger(1, 3) }, () => {
    const service = random.pickItem(CATALOG);
    return createOrderLine(
      service,
      service.unit === "pcs" ? random.nextInteger(1, 3) : random.nextInteger(50, 900) / 100,
    );
  });
}

function pickDeductions(random) {
  return createDeductions({
    reward: random.nextBoolean(0.05) ? REWARD : null,
    discountIdr: random.pickItem([0, 0, 0, 1000]),
    discountPercent: random.nextBoolean(0.1) ? 12.5 : null,
    pointsRedeemed: random.pickItem([0, 0, 0, 200]),
  });
}

function createOrderInput({ random, branch, sessionId, customerIds }) {
  const lines = createLines(random);
  const deductions = pickDeductions(random);
  const { totalIdr } = calculateOrderPricing({ lines, ...deductions, rounding: ROUNDING });
  return {
    branchId: branch.id,
    customerId: random.pickItem(customerIds),
    lines: lines.map(toLineInput),
    ...toDeductionsInput(deductions),
    expectedTotalIdr: totalIdr,
    sessionId,
    tenders: totalIdr > 0 && random.nextBoolean(0.5) ? createTenders(random, totalIdr) : [],
  };
}

function createEditInput(context) {
  const order = pickOrder(context, ({ status }) => status !== "cancelled");
  if (!order) return null;
  const deductions = pickDeductions(context.random);
  const pricing = calculateCorrectedPricing({ ...order, deductions }, createLines(context.random));
  if (!changesPricing(order, pricing)) return null;
  return {
    orderId: order.id,
    lines: pricing.lines.map(toLineInput),
    deductions: toDeductionsInput(deductions),
    expectedRevision: order.revision,
    expectedTotalIdr: pricing.totalIdr,
    reason: REASON,
  };
}

function createCancellationInput(context) {
  const order = pickOpenOrder(context);
  return order && { orderId: order.id, expectedRevision: order.revision, reason: REASON };
}

function listOrderEffects({ id, code, corrections, status }) {
  return [
    [`order ${id} with code ${code}`, 1],
    ...Object.keys(corrections).map((saveId) => [`correction ${saveId} of order ${id}`, 1]),
    [`cancellations of order ${id}`, status === "cancelled" ? 1 : 0],
  ];
}

function compareOrders({ orders, payments }) {
  return orders.flatMap((order) => {
    const paidIdr = sumWhere(payments, "amountIdr", { orderId: order.id });
    const subtotalIdr = order.isOpeningDebt
      ? order.subtotalIdr
      : sumWhere(order.lines, "subtotalIdr", {});
    const payableIdr = subtotalIdr - order.discountIdr - order.redeemedValueIdr;
    const totalIdr = order.isUnweighed ? 0 : payableIdr + order.deliveryFeeIdr + order.roundingIdr;
    const owedIdr = (order.status === "cancelled" ? 0 : totalIdr) - order.writtenOffIdr;
    return [
      [`order ${order.code} paidIdr`, order.paidIdr, paidIdr],
      [`order ${order.code} has a negative paidIdr`, paidIdr < 0, false],
      [`order ${order.code} totalIdr`, order.totalIdr, totalIdr],
      [
        `order ${order.code} balanceIdr`,
        order.balanceIdr,
        Math.max(owedIdr - paidIdr - order.driverHeldIdr, 0),
      ],
      [`order ${order.code} refundDueIdr`, order.refundDueIdr, Math.max(paidIdr - owedIdr, 0)],
      [
        `order ${order.code} pointsEarned`,
        order.pointsEarned,
        paidIdr >= owedIdr && !order.isOpeningDebt ? Math.floor(owedIdr / 100) : 0,
      ],
    ];
  });
}

function compareOrderCodes({ orders, branches }) {
  return branches.map((branch) => {
    const numbers = orders
      .filter((order) => order.originBranchId === branch.id && !order.isOpeningDebt)
      .map((order) => Number(order.code.split("-")[1]));
    const missingNumbers = numbers
      .map((_, index) => index + 1)
      .filter((number) => !numbers.includes(number));
    return [`branch ${branch.id} missing code numbers`, missingNumbers, []];
  });
}

export const ORDERS_AREA = {
  collections: ["branches", "orders"],
  visibleCollections: { orders: "createdAt" },
  setUp: seedCatalog,
  operations: [
    {
      command: createOrder,
      weight: 10,
      createInput: createOrderInput,
      listEffects: ({ saveId, input, result }) => [
        [`order ${saveId} with code ${result.code}`, 1],
        createPaymentEffect(saveId, input.tenders, result.changeIdr),
      ],
    },
    {
      command: editOrder,
      weight: 3,
      createInput: createEditInput,
      listEffects: listCorrectionEffects,
    },
    {
      command: cancelOrder,
      weight: 2,
      createInput: createCancellationInput,
      listEffects: ({ input }) => [[`cancellations of order ${input.orderId}`, 1]],
    },
  ],
  listStoredEffects: (records) => records.orders.flatMap(listOrderEffects),
  compareRecords: (records) => [...compareOrders(records), ...compareOrderCodes(records)],
};
