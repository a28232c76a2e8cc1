import { orderBy, where } from "firebase/firestore";
import { assertNotArchived } from "../../domain/equipment/archive.js";
import {
  assertExpectedQuantity,
  assertUnitAllowed,
  createStockChange,
  createStockChangeSchema,
  createStockExpense,
  createStockLevelFields,
  createStockNameFields,
  createStockReceivingSchema,
  stockItemSchema,
} from "../../domain/equipment/stock.js";
import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertBranchAccess, OPERATOR_ROLES } from "../../domain/roles.js";
import { getCashSessionReference } from "../cash/queries.js";
import { writeExpense } from "../expenses/commands.js";
import {
  getStockedPurchaseReference,
  writeStockedPurchase,
} from "../marketplace/stockedPurchases.js";
import { runSave } from "../runSave.js";
import { runRecoverableSave } from "../saves/saveRecords.js";
import {
  getEquipmentReference,
  queryEquipment,
  saveLoggedChange,
  writeArchiveChange,
  writeLog,
  writeLoggedChange,
  writeNewEquipment,
} from "./equipment.js";

const collection = "stockItems";
const OPENING_LOG_ID = "opening";

function getItemReference(client, id) {
  return getEquipmentReference(client, { collection, id });
}

export function queryStockItems(client, { branchId, archived }) {
  return queryEquipment(
    client,
    { collection, branchId, archived },
    orderBy("isLow", "desc"),
    orderBy("sortName"),
  );
}

/** The caller adds the limit. */
export function queryLowStockItems(client, { branchId }) {
  return queryEquipment(client, { collection, branchId }, where("isLow", "==", true));
}

function writeNewItem(client, transaction, itemId, { qty, lowAt, ...terms }) {
  const logId = qty > 0 ? OPENING_LOG_ID : null;
  const target = { collection, id: itemId, logId };
  const { changes, logFields } = createStockChange(
    { qty: 0, lowAt },
    { kind: "opening", qty, note: "" },
  );
  writeNewEquipment(client, transaction, target, { ...terms, ...changes, lastLogId: logId });
  if (logId) writeLog(client, transaction, target, logFields);
}

/** Creates the item with the opening `qty`, or updates its name, unit and threshold. */
export async function saveStockItem(client, { itemId, expectedRecord, ...input }) {
  const { branchId, name, unit, qty, lowAt } = parseInput(stockItemSchema, input);
  const reference = getItemReference(client, itemId);
  const terms = { ...createStockNameFields(name), unit };
  assertBranchAccess(client.staff, OPERATOR_ROLES, branchId);

  await runSave(client, { item: reference }, (transaction, { item }) => {
    if (!item) {
      writeNewItem(client, transaction, itemId, { ...terms, branchId, qty, lowAt });
      return;
    }
    // Only a retried creation has an opening quantity.
    assertSameInput(item, { branchId, ...(qty > 0 && { qty }) });
    assertExpectedRecord(item, expectedRecord, { name, unit, lowAt });
    assertUnitAllowed(item, unit);
    transaction.update(reference, {
      ...terms,
      ...createStockLevelFields({ qty: item.qty, lowAt }),
    });
  });
}

export function setStockItemArchived(client, { id, archived }) {
  return runSave(client, { record: getItemReference(client, id) }, (transaction, { record }) =>
    writeArchiveChange(client, transaction, { collection, record, archived }),
  );
}

/** `kind` is "use" or "correct"; `input` holds `qty` and `note`. A count has `expectedQty`. */
export function changeStock(client, { logId, itemId, kind, expectedQty, ...input }) {
  const target = { collection, id: itemId, logId };
  const parseChange = (item) => parseInput(createStockChangeSchema(kind, item.unit), input);

  return saveLoggedChange(client, target, {
    createChange(item) {
      if (kind === "correct") assertExpectedQuantity(item, expectedQty);
      return createStockChange(item, { kind, ...parseChange(item) });
    },
    getInputFields(item) {
      const { qty } = parseChange(item);
      return kind === "use" ? { deltaQty: -qty } : { qty };
    },
  });
}

/**
 * Adds `qty` to the item. A positive `costIdr` becomes an expense in the same commit, paid from
 * `sessionId` unless that is null. A marketplace `purchaseId` is accepted once.
 * Returns `{ itemId, expenseId }`.
 */
export function receiveStock(client, input) {
  const { saveId, itemId, sessionId = null, purchaseId = null } = input;
  const request = { operation: "receiveStock", input };
  const references = {
    item: getItemReference(client, itemId),
    cashSession: getCashSessionReference(client, sessionId),
    stockedPurchase: purchaseId && getStockedPurchaseReference(client, purchaseId),
  };

  return runRecoverableSave(client, request, references, (transaction, records) => {
    const { item, cashSession, stockedPurchase: savedRecord } = records;
    const values = parseInput(createStockReceivingSchema(item.unit), input);
    assertNotArchived(item);
    const change = createStockChange(item, { kind: "receive", ...values });
    writeLoggedChange(client, transaction, { collection, id: itemId, logId: saveId }, change);
    if (purchaseId) {
      writeStockedPurchase(client, transaction, { purchaseId, savedRecord, itemId, logId: saveId });
    }
    if (values.costIdr === 0) return { itemId, expenseId: null };

    const expense = { ...createStockExpense(item, values), sessionId };
    writeExpense(client, transaction, { expenseId: saveId, cashSession, ...expense });
    return { itemId, expenseId: saveId };
  });
}
