import { getServiceReference, queryServices } from "../../data/services/services.js";
import { useLiveDocument, useLiveQuery } from "../useLiveData.js";

export function useServices({ archived = false } = {}) {
  return useLiveQuery("services", queryServices, { archived });
}

export function useService(serviceId) {
  return useLiveDocument("service", getServiceReference, serviceId);
}
