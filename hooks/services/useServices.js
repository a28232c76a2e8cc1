import { useMemo } from "react";
import { queryServices } from "../../data/services/services.js";
import { groupServices } from "../../domain/services/serviceGroups.js";
import { combineResults, useLiveQuery } from "../useLiveData.js";

export function useServices({ archived = false } = {}) {
  return useLiveQuery("services", queryServices, { archived });
}

export function useServiceGroups(options) {
  const { data: services, ...result } = useServices(options);
  return { ...result, data: useMemo(() => services && groupServices(services), [services]) };
}

/** Omits a removed speed of a group that is still active. Its form adds that speed again. */
export function useArchivedServiceGroups() {
  const { data, ...result } = combineResults({
    archivedGroups: useServiceGroups({ archived: true }),
    activeServices: useServices(),
  });
  const isActive = ({ id }) => data.activeServices.some(({ groupId }) => groupId === id);
  return { ...result, data: data?.archivedGroups.filter((group) => !isActive(group)) };
}
