import { createStockNameFields } from "../../../domain/equipment/stock.js";

function addSortName(item) {
  return { ...item, ...createStockNameFields(item.name) };
}

export const transforms = { "businesses/*/stockItems": [addSortName] };
