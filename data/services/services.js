import { limit, orderBy, query, serverTimestamp, where } from "firebase/firestore";
import { parseInput } from "../../domain/fieldSchemas.js";
import {
  MAX_SERVICE_COUNT,
  serviceSchema,
  STARTER_SERVICES,
} from "../../domain/services/service.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

export function getServiceReference(client, serviceId) {
  return getBusinessDocument(client, "services", serviceId);
}

export function queryServices(client, { archived }) {
  return query(
    getBusinessCollection(client, "services"),
    where("archived", "==", archived),
    orderBy("createdAt"),
    limit(MAX_SERVICE_COUNT),
  );
}

function createServiceFields(client, terms) {
  return { ...terms, businessId: client.businessId, archived: false, createdAt: serverTimestamp() };
}

/** Creates the service `serviceId`, or updates it when it exists. */
export function saveService(client, { serviceId, ...input }) {
  const reference = getServiceReference(client, serviceId);

  return runSave(client, { service: reference }, (transaction, { service }) => {
    const terms = parseInput(serviceSchema, input);
    if (service) transaction.update(reference, terms);
    else transaction.set(reference, createServiceFields(client, terms));
  });
}

export function setServiceArchived(client, { serviceId, archived }) {
  const reference = getServiceReference(client, serviceId);

  return runSave(client, { service: reference }, (transaction) => {
    transaction.update(reference, { archived });
  });
}

/** Fixed ids keep the list's order, and make a repeated call restore instead of duplicate. */
export function addStarterServices(client) {
  const references = STARTER_SERVICES.map((_, index) =>
    getServiceReference(client, `starter-${index}`),
  );

  return runSave(client, references, (transaction, savedServices) => {
    references.forEach((reference, index) => {
      if (savedServices[index]) transaction.update(reference, { archived: false });
      else transaction.set(reference, createServiceFields(client, STARTER_SERVICES[index]));
    });
  });
}
