import { limit, orderBy, query, serverTimestamp, where } from "firebase/firestore";
import { planServiceGroup, planStarterGroups } from "../../domain/services/planServiceGroup.js";
import { MAX_SERVICE_COUNT } from "../../domain/services/service.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runLockedSave } from "../runLockedSave.js";
import { runSave } from "../runSave.js";

function getServiceReference(client, serviceId) {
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

function commitCatalogPlan(client, planServices) {
  const lock = { lockId: "services", query: getBusinessCollection(client, "services") };

  return runLockedSave(client, lock, (transaction, catalog) => {
    for (const { id, ...fields } of planServices(catalog)) {
      const reference = getServiceReference(client, id);
      if (catalog.some((service) => service.id === id)) {
        transaction.update(reference, fields);
      } else {
        const { businessId } = client;
        transaction.set(reference, { ...fields, businessId, createdAt: serverTimestamp() });
      }
    }
  });
}

/** Each of `changes` is a service's `id` and its changed fields. */
function updateServices(client, changes) {
  return runSave(client, {}, (transaction) => {
    for (const { id, ...fields } of changes) {
      transaction.update(getServiceReference(client, id), fields);
    }
  });
}

/** Creates, updates or restores the group `input.groupId`. `serviceGroupSchema` parses the rest. */
export function saveServiceGroup(client, input) {
  return commitCatalogPlan(client, (catalog) => planServiceGroup(catalog, input));
}

export function addStarterGroups(client, input) {
  return commitCatalogPlan(client, (catalog) => planStarterGroups(catalog, input));
}

export function archiveServiceGroup(client, { services }) {
  return updateServices(
    client,
    services.map(({ id }) => ({ id, archived: true })),
  );
}

/** Stores the `favoriteRank` of each of `groups`. Null removes a group from the favourites. */
export function saveFavoriteRanks(client, { groups }) {
  return updateServices(
    client,
    groups.flatMap(({ services, favoriteRank }) =>
      services.map(({ id }) => ({ id, favoriteRank })),
    ),
  );
}
