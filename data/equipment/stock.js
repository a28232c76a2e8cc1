import { orderBy, where } from "firebase/firestore";
import {
  createStockChange,
  createStockChangeSchema,
  createStockLevelFields,
  stockItemSchema,
} from "../../domain/equipment/stock.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { queryEquipment, saveEquipment, saveLoggedChange } from "./equipment.js";

const collection = "stockItems";

export function queryStockItems(client, { branchId }) {
  return queryEquipment(
    client,
    { collection, branchId },
    orderBy("isLow", "desc"),
    orderBy("name"),
  );
}

/** The caller adds the limit. */
export function queryLowStockItems(client, { branchId }) {
  return queryEquipment(client, { collection, branchId }, where("isLow", "==", true));
}

/** Creates the item with the opening `qty`, or updates its name, unit and threshold. */
export async function saveStockItem(client, { itemId, ...input }) {
  const { branchId, name, unit, qty, lowAt } = parseInput(stockItemSchema, input);
  const target = { collection, id: itemId };
  await saveEquipment(client, target, {
    newFields: { branchId, name, unit, ...createStockLevelFields({ qty, lowAt }) },
    getChanges: (item) => ({ name, unit, ...createStockLevelFields({ qty: item.qty, lowAt }) }),
  });
}

/** `kind` is "receive", "use" or "correct"; `input` holds `qty` and `note`. */
export function changeStock(client, { logId, itemId, kind, ...input }) {
  const target = { collection, id: itemId, logId };
  const parseChange = (item) => parseInput(createStockChangeSchema(kind, item.unit), input);

  return saveLoggedChange(client, target, {
    createChange: (item) => createStockChange(item, { kind, ...parseChange(item) }),
    getInputFields(item) {
      const { qty } = parseChange(item);
      return { receive: { deltaQty: qty }, use: { deltaQty: -qty }, correct: { qty } }[kind];
    },
  });
}
