// A `target` is `{ collection: "machines" | "stockItems", id }`.
import { getEquipmentReference, queryEquipmentLogs } from "../../data/equipment/equipment.js";
import { useLiveDocument, usePaginatedQuery } from "../useLiveData.js";

export function useEquipmentRecord(target) {
  return useLiveDocument("equipment", getEquipmentReference, target);
}

export function useEquipmentLogs(target) {
  return usePaginatedQuery("equipmentLogs", queryEquipmentLogs, target);
}
