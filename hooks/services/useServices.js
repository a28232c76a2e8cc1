import { useMemo } from "react";
import { queryServices } from "../../data/services/services.js";
import { groupServices } from "../../domain/services/serviceGroups.js";
import { useLiveQuery } from "../useLiveData.js";

export function useServices({ archived = false } = {}) {
  return useLiveQuery("services", queryServices, { archived });
}

export function useServiceGroups(options) {
  const { data: services, ...result } = useServices(options);
  return { ...result, data: useMemo(() => services && groupServices(services), [services]) };
}
