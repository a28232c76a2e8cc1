import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
} from "firebase/firestore";
import { DomainError } from "../../domain/DomainError.js";
import {
  editsOnlySpeedTerms,
  listChangedUnitIds,
  planServiceGroup,
  planStarterGroups,
} from "../../domain/services/planServiceGroup.js";
import {
  getDefaultServiceId,
  MAX_SERVICE_COUNT,
  SERVICE_SPEEDS,
} from "../../domain/services/service.js";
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

/** A package covers only lines of its own unit. A used-up one counts, because it can regain quantity. */
async function assertNoCoveringPackage(client, serviceIds) {
  if (serviceIds.length === 0) return;
  const constraints = [where("serviceIds", "array-contains-any", serviceIds), limit(1)];
  const queries = [
    query(getBusinessCollection(client, "packages"), ...constraints),
    query(
      getBusinessCollection(client, "customerPackages"),
      where("voided", "==", false),
      ...constraints,
    ),
  ];
  const snapshots = await Promise.all(
    queries.map((packageQuery) => getDocsFromServer(packageQuery)),
  );
  const [coveringPackage] = snapshots.flatMap(({ docs }) => docs);
  if (!coveringPackage) return;
  throw new DomainError(
    "service/unit-in-package",
    `package ${coveringPackage.id} covers one of serviceIds ${serviceIds}`,
    { name: coveringPackage.get("name") },
  );
}

function commitCatalogPlan(client, planServices, lockOptions) {
  const lock = {
    lockId: "services",
    query: getBusinessCollection(client, "services"),
    ...lockOptions,
  };

  return runLockedSave(client, lock, async (transaction, catalog) => {
    const services = planServices(catalog);
    await assertNoCoveringPackage(client, listChangedUnitIds(catalog, services));
    for (const { id, ...fields } of services) {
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
  return commitCatalogPlan(client, (catalog) => planServiceGroup(catalog, input), {
    references: SERVICE_SPEEDS.map((speed) =>
      getServiceReference(client, getDefaultServiceId(input.groupId, speed)),
    ),
    isSufficient: (services) => editsOnlySpeedTerms(services, input),
  });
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
