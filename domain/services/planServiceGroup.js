// Each planner takes `catalog`, every stored service, and returns the services to write.
import { DomainError } from "../DomainError.js";
import { parseInput } from "../fieldSchemas.js";
import { assertUniqueName, isSameName } from "../uniqueName.js";
import { createServices, MAX_SERVICE_COUNT, serviceGroupSchema } from "./service.js";
import { getNextFavoriteRank } from "./serviceGroups.js";
import { STARTER_FAVORITE_IDS, STARTER_GROUPS } from "./starterServices.js";

function listNames(services) {
  return services.flatMap(({ groupName, name }) => [groupName, name]);
}

function assertFitsCatalog(services, catalog) {
  const groupIds = services.map(({ groupId }) => groupId);
  const others = catalog.filter(
    ({ archived, groupId }) => !archived && !groupIds.includes(groupId),
  );
  const takenNames = listNames(others);
  listNames(services).forEach((name) => assertUniqueName(name, takenNames, "service/name-taken"));
  if (others.length + services.length > MAX_SERVICE_COUNT) {
    throw new DomainError("service/limit", `service count exceeds ${MAX_SERVICE_COUNT}`, {
      limit: MAX_SERVICE_COUNT,
    });
  }
}

/** A speed keeps its stored id, and a stored speed that `input` omits is archived. */
export function planServiceGroup(catalog, { groupId, ...input }) {
  const savedServices = catalog.filter((service) => service.groupId === groupId);
  const findSpeed = (services, { speed }) => services.find((service) => service.speed === speed);
  const services = createServices(parseInput(serviceGroupSchema, input), {
    groupId,
    favoriteRank: savedServices.find(({ archived }) => !archived)?.favoriteRank,
  }).map((service) => ({ ...service, id: findSpeed(savedServices, service)?.id ?? service.id }));
  assertFitsCatalog(services, catalog);

  const removedServices = savedServices
    .filter((service) => !findSpeed(services, service))
    .map(({ id }) => ({ id, archived: true }));
  return [...services, ...removedServices];
}

/** Returns the starter groups whose id and name no active service of `catalog` has. */
export function listMissingStarterGroups(catalog) {
  const services = catalog.filter(({ archived }) => !archived);
  return STARTER_GROUPS.filter(
    ({ groupId, name }) =>
      !services.some(
        (service) => service.groupId === groupId || isSameName(service.groupName, name),
      ),
  );
}

/** Skips a group that is already in `catalog`, so a repeated save adds nothing twice. */
export function planStarterGroups(catalog, { groupIds }) {
  const firstRank = getNextFavoriteRank(catalog);
  const services = listMissingStarterGroups(catalog)
    .filter(({ groupId }) => groupIds.includes(groupId))
    .flatMap(({ groupId, ...group }) => {
      const favoriteIndex = STARTER_FAVORITE_IDS.indexOf(groupId);
      const favoriteRank = favoriteIndex === -1 ? null : firstRank + favoriteIndex;
      return createServices(group, { groupId, favoriteRank });
    });
  assertFitsCatalog(services, catalog);
  return services;
}
