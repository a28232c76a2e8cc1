// Each planner takes `catalog`, every stored service, and returns the services to write.
import { DomainError } from "../DomainError.js";
import { assertExpectedRecord } from "../expectedRecord.js";
import { parseInput } from "../fieldSchemas.js";
import { isDeepEqual } from "../idempotency.js";
import { assertUniqueName, isSameName } from "../uniqueName.js";
import { createServices, MAX_SERVICE_COUNT, serviceGroupSchema } from "./service.js";
import { getGroupTerms, getNextFavoriteRank, groupServices } from "./serviceGroups.js";
import { STARTER_SERVICES } from "./starterServices.js";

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

function getSavedTerms(savedServices) {
  const activeServices = savedServices.filter(({ archived }) => !archived);
  const [group] = groupServices(activeServices.length > 0 ? activeServices : savedServices);
  return getGroupTerms(group);
}

function findSpeed(services, { speed }) {
  return services.find((service) => service.speed === speed);
}

/** A migrated group has the id of its oldest service, which need not be the regular one. */
function getServiceId(service, savedServices) {
  const isTaken = savedServices.some(({ id }) => id === service.id);
  const newId = isTaken ? `${service.groupId}-${service.speed}` : service.id;
  return findSpeed(savedServices, service)?.id ?? newId;
}

/**
 * A speed keeps its stored id, and a stored speed that `input` omits is archived. An edit passes
 * `expectedTerms`, the terms that its form opened with.
 */
export function planServiceGroup(catalog, { groupId, expectedTerms, ...input }) {
  const terms = parseInput(serviceGroupSchema, input);
  const savedServices = catalog.filter((service) => service.groupId === groupId);
  if (expectedTerms) assertExpectedRecord(getSavedTerms(savedServices), expectedTerms, terms);

  const services = createServices(terms, {
    groupId,
    favoriteRank: savedServices.find(({ archived }) => !archived)?.favoriteRank,
  }).map((service) => ({ ...service, id: getServiceId(service, savedServices) }));
  assertFitsCatalog(services, catalog);

  const removedServices = savedServices
    .filter((service) => !findSpeed(services, service))
    .map(({ id }) => ({ id, archived: true }));
  return [...services, ...removedServices];
}

function omitSpeedTerms({ speeds, ...terms }) {
  return { ...terms, speeds: speeds.map(({ speed }) => speed) };
}

/**
 * Returns whether `input` edits only the prices and turnarounds of the stored `services`. Such an
 * edit conflicts with no other service, so planServiceGroup needs no others.
 */
export function editsOnlySpeedTerms(services, { groupId, expectedTerms, ...input }) {
  const [group] = groupServices(
    services.filter((service) => service.groupId === groupId && !service.archived),
  );
  if (!group || !expectedTerms) return false;
  const storedTerms = omitSpeedTerms(getGroupTerms(group));
  return [expectedTerms, parseInput(serviceGroupSchema, input)].every((terms) =>
    isDeepEqual(omitSpeedTerms(terms), storedTerms),
  );
}

/** Returns the ids of the stored services to which the planned `services` give another unit. */
export function listChangedUnitIds(catalog, services) {
  return services
    .filter(
      ({ id, unit }) => unit && catalog.some((saved) => saved.id === id && saved.unit !== unit),
    )
    .map(({ id }) => id);
}

/** Returns the starter services whose group shares no id or name with an active service. */
export function listMissingStarterServices(catalog) {
  const services = catalog.filter(({ archived }) => !archived);
  const takenNames = listNames(services);
  const isTaken = (name) => takenNames.some((takenName) => isSameName(takenName, name));
  const takenGroupIds = [...services, ...STARTER_SERVICES.filter(({ name }) => isTaken(name))].map(
    ({ groupId }) => groupId,
  );
  return STARTER_SERVICES.filter(({ groupId }) => !takenGroupIds.includes(groupId));
}

/** Skips a group that is already in `catalog`, so a repeated save adds nothing twice. */
export function planStarterGroups(catalog, { groupIds }) {
  const firstRank = getNextFavoriteRank(catalog);
  const services = listMissingStarterServices(catalog)
    .filter(({ groupId }) => groupIds.includes(groupId))
    .map(({ favoriteRank, ...service }) => ({
      ...service,
      favoriteRank: favoriteRank === null ? null : firstRank + favoriteRank,
    }));
  assertFitsCatalog(services, catalog);
  return services;
}
