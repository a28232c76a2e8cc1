import { changeStock, queryLowStockItems, queryStockItems, saveStockItem } from "../data/stock.js";
import { useLiveQuery, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";
import { useSession } from "./useSession.js";

export function useStockItems(branchId) {
  return usePaginatedQuery("stockItems", queryStockItems, { branchId });
}

/** Returns at most 10 items. A null `branchId` is all branches. */
export function useLowStockItems(branchId) {
  return useLiveQuery("lowStockItems", queryLowStockItems, { branchId });
}

export function useLowStockCount() {
  return useLowStockItems(useSession().selectedBranchId).data?.length ?? 0;
}

export function useSaveStockItem(options) {
  return useMutation(saveStockItem, options);
}

export function useChangeStock(options) {
  return useMutation(changeStock, options);
}
