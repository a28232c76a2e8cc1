import { changeStock, queryLowStockItems, queryStockItems, saveStockItem } from "../data/stock.js";
import { useLiveQuery, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

export function useStockItems(branchId) {
  return usePaginatedQuery("stockItems", queryStockItems, { branchId });
}

/** Returns at most MAX_LOW_STOCK_COUNT items. A null `branchId` is all branches. */
export function useLowStockItems(branchId) {
  return useLiveQuery("lowStockItems", queryLowStockItems, { branchId });
}

export function useSaveStockItem(options) {
  return useMutation(saveStockItem, options);
}

export function useChangeStock(options) {
  return useMutation(changeStock, options);
}
