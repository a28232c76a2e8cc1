// A `target` is `{ collection: "machines" | "stockItems", id }`.
import { archiveEquipment, getEquipmentReference, queryEquipmentLogs } from "../data/equipment.js";
import { useLiveDocument, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

export function useEquipmentRecord(target) {
  return useLiveDocument("equipment", getEquipmentReference, target);
}

export function useEquipmentLogs(target) {
  return usePaginatedQuery("equipmentLogs", queryEquipmentLogs, target);
}

export function useArchiveEquipment(options) {
  return useMutation(archiveEquipment, options);
}
