import { closeCashSession } from "../../data/cash/commands.js";
import { editOrder } from "../../data/orders/commands.js";
import { receiveTransfer, sendTransfer } from "../../data/transfers/commands.js";
import { SERVICES } from "../../dev/demoData/catalog.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { createOrderLine } from "../../domain/orders/orderPricing.js";
import { createTestBusiness, DEPOK, KILOAN } from "./business.js";
import { createId } from "./clients.js";
import {
  addCashSession,
  addCustomer,
  addOrder,
  cancelStoredOrder,
  createEditInput,
} from "./trading.js";
import { waitUntil } from "./waitUntil.js";

/** Rp35.000 each, with washing. */
export const BED_COVER = SERVICES.find(({ id }) => id === "bed-cover");
export const REASON = "Salah catat";

/** Runs a recoverable `command` with a new save id and a reason. */
export function runCorrection(command, client, input) {
  return command(client, { saveId: createId(), reason: REASON, ...input });
}

/**
 * Returns a test business with a `cashier` in Tebet, their `sessionId`, opened with Rp100.000, and
 * the `customerId` of Rina Wulandari, who has no points.
 */
export async function createTradingBusiness(fields) {
  const business = await createTestBusiness({ services: [KILOAN, BED_COVER], ...fields });
  const cashier = await business.addStaff("cashier");
  const [sessionId, customerId] = await Promise.all([
    addCashSession(cashier),
    addCustomer(cashier),
  ]);

  async function addUnpaidOrder(orderFields) {
    return (await addOrder(cashier, { customerId, ...orderFields })).orderId;
  }

  /** The id of its cash payment is `${orderId}-1`. */
  function addPaidOrder(orderFields) {
    return addUnpaidOrder({
      tender: { sessionId, method: "cash", tenderedIdr: 24500 },
      ...orderFields,
    });
  }

  function readOrder(orderId) {
    return business.read(`orders/${orderId}`);
  }

  async function editWeight(client, orderId, qty, overrides) {
    const input = createEditInput(await readOrder(orderId), [createOrderLine(KILOAN, qty)]);
    return editOrder(client, { ...input, ...overrides });
  }

  async function transferToDepok(orderId) {
    const input = { transferId: createId(), orderId, toBranchId: DEPOK.id };
    await sendTransfer(business.owner, input);
    await receiveTransfer(business.owner, input);
  }

  async function readExpectedCash(id = sessionId) {
    return calculateExpectedCash(await business.read(`cashSessions/${id}`));
  }

  async function closeSession(closingCountIdr) {
    await closeCashSession(cashier, { sessionId, closingCountIdr });
  }

  return {
    ...business,
    cashier,
    sessionId,
    customerId,
    addUnpaidOrder,
    addPaidOrder,
    readOrder,
    editWeight,
    transferToDepok,
    readExpectedCash,
    closeSession,
    readCustomer: (id = customerId) => business.read(`customers/${id}`),
    cancelOrder: (orderId) => cancelStoredOrder(business.owner, orderId),
    expectRecord: (path, expectedFields) =>
      waitUntil(async () => expect(await business.read(path)).toMatchObject(expectedFields)),
  };
}
