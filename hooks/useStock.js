import { changeStock, queryStockItems, saveStockItem } from "../data/stock.js";
import { usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

export function useStockItems(branchId) {
  return usePaginatedQuery("stockItems", queryStockItems, { branchId });
}

export function useSaveStockItem(options) {
  return useMutation(saveStockItem, options);
}

export function useChangeStock(options) {
  return useMutation(changeStock, options);
}
