import { queryStockItems } from "../../data/equipment/stock.js";
import { usePaginatedQuery } from "../useLiveData.js";

export function useStockItems(branchId) {
  return usePaginatedQuery("stockItems", queryStockItems, { branchId });
}
