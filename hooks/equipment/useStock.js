import { queryStockItems } from "../../data/equipment/stock.js";
import { usePaginatedQuery } from "../useLiveData.js";

export function useStockItems(branchId, archived = false) {
  return usePaginatedQuery("stockItems", queryStockItems, { branchId, archived });
}
