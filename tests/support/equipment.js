import { saveMachine } from "../../data/equipment/machines.js";
import { saveStockItem } from "../../data/equipment/stock.js";
import { TEBET } from "./business.js";
import { createId } from "./clients.js";

/** Returns the id of a new item: 10 litres of detergent in Tebet, low at 3, by default. */
export async function addStockItem(client, fields) {
  const itemId = createId();
  const defaults = { branchId: TEBET.id, name: "Deterjen", unit: "liter", qty: 10, lowAt: 3 };
  await saveStockItem(client, { itemId, ...defaults, ...fields });
  return itemId;
}

export async function addMachine(client, fields) {
  const machineId = createId();
  await saveMachine(client, {
    machineId,
    branchId: TEBET.id,
    name: `Mesin ${machineId}`,
    kind: "washer",
    ...fields,
  });
  return machineId;
}
