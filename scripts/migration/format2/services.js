import { hasDuplicates } from "../../../domain/collections.js";
import { DEFAULT_FRAGRANCES } from "../../../domain/services/fragrances.js";
import {
  splitSpeedSuffix,
  suggestServiceTerms,
} from "../../../domain/services/serviceSuggestions.js";

// Format 1 showed its oldest active services as tiles.
const FORMAT_1_TILE_COUNT = 6;

function getGroupKey({ name, unit, minimumQty, requiresIroning, archived }) {
  const { groupName } = splitSpeedSuffix(name);
  return [groupName.toLowerCase(), unit, minimumQty, requiresIroning, archived].join();
}

/** Returns the services of `catalog` that differ from `service` only in speed, price and time. */
function listGroupMembers(service, catalog) {
  const members = catalog.filter((other) => getGroupKey(other) === getGroupKey(service));
  const speeds = members.map(({ name }) => splitSpeedSuffix(name).speed);
  return hasDuplicates(speeds) ? [service] : members;
}

async function addListingFields(service, { listRecords }) {
  if ("groupId" in service) return service;

  const catalog = [...(await listRecords("services"))].sort(
    (first, second) => first.createdAt - second.createdAt || first.id.localeCompare(second.id),
  );
  const members = listGroupMembers(service, catalog);
  const [oldest] = members;
  const isGrouped = members.length > 1;
  const index = catalog.filter(({ archived }) => !archived).findIndex(({ id }) => id === oldest.id);
  return {
    ...suggestServiceTerms(service.name, service.unit),
    groupId: oldest.id,
    groupName: isGrouped ? splitSpeedSuffix(oldest.name).groupName : service.name,
    speed: isGrouped ? splitSpeedSuffix(service.name).speed : "regular",
    favoriteRank: index >= 0 && index < FORMAT_1_TILE_COUNT ? index : null,
    branchPricesIdr: {},
    excludedBranchIds: [],
    ...service,
  };
}

// Every order of format 1 passes through washing, so one in progress keeps its stages.
function addLineTerms(order) {
  const lines = order.lines.map((line) => ({
    illustration: suggestServiceTerms(line.name, line.unit).illustration,
    speed: splitSpeedSuffix(line.name).speed,
    requiresWashing: true,
    ...line,
  }));
  return { requiresWashing: true, ...order, lines };
}

function addFragrances(business) {
  return { fragrances: DEFAULT_FRAGRANCES, ...business };
}

export const transforms = {
  businesses: [addFragrances],
  "businesses/*/orders": [addLineTerms],
  "businesses/*/services": [addListingFields],
};
