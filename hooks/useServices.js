import {
  addStarterServices,
  getServiceReference,
  queryServices,
  saveService,
  setServiceArchived,
} from "../data/services.js";
import { useLiveDocument, useLiveQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

export function useServices({ archived = false } = {}) {
  return useLiveQuery("services", queryServices, { archived });
}

export function useService(serviceId) {
  return useLiveDocument("service", getServiceReference, serviceId);
}

export function useSaveService(options) {
  return useMutation(saveService, options);
}

export function useSetServiceArchived(options) {
  return useMutation(setServiceArchived, options);
}

export function useAddStarterServices(options) {
  return useMutation(addStarterServices, options);
}
