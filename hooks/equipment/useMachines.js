import { queryMachines, recordMachineEvent } from "../../data/equipment/machines.js";
import { queryOrders } from "../../data/orders/queries.js";
import { useDocumentId } from "../useDocumentId.js";
import { usePaginatedQuery } from "../useLiveData.js";
import { useMutation } from "../useMutation.js";

export function useMachines(branchId, archived = false) {
  return usePaginatedQuery("machines", queryMachines, { branchId, archived });
}

export function useOrdersInProgress(branchId) {
  return usePaginatedQuery("ordersInProgress", queryOrders, { branchId, filter: "inProgress" });
}

/** `run({ event, orderId?, reason? })` records an event of `machine`. */
export function useRecordMachineEvent({ id: machineId, statusChangedAt }, options) {
  // The id stays the same for a retry, and changes with the machine's status.
  const logIdPrefix = `${useDocumentId()}-${statusChangedAt.getTime()}`;
  return useMutation(
    (client, input) =>
      recordMachineEvent(client, { ...input, machineId, logId: `${logIdPrefix}-${input.event}` }),
    options,
  );
}
