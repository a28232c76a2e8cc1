import { groupBy } from "../collections.js";
import { SERVICE_CATEGORIES, SERVICE_SPEEDS } from "./service.js";

const DEFAULT_TILE_COUNT = 7;

function compareSpeeds(first, second) {
  return SERVICE_SPEEDS.indexOf(first.speed) - SERVICE_SPEEDS.indexOf(second.speed);
}

function compareFavoriteRanks(first, second) {
  const getRank = ({ favoriteRank }) => favoriteRank ?? Number.MAX_SAFE_INTEGER;
  return getRank(first) - getRank(second);
}

function compareGroups(first, second) {
  return (
    SERVICE_CATEGORIES.indexOf(first.category) - SERVICE_CATEGORIES.indexOf(second.category) ||
    compareFavoriteRanks(first, second) ||
    first.name.localeCompare(second.name)
  );
}

/**
 * Returns the groups of `services`, by category, favourites first and then by name. A group has the
 * fields of its slowest service, its own `id` and `name`, and its `services` from the slowest.
 */
export function groupServices(services) {
  return [...groupBy(services, (service) => service.groupId).values()]
    .map((members) => {
      const [slowest] = members.sort(compareSpeeds);
      return { ...slowest, id: slowest.groupId, name: slowest.groupName, services: members };
    })
    .sort(compareGroups);
}

/** Returns the fields of `group` that its form edits, as `serviceGroupSchema` outputs them. */
export function getGroupTerms({ name, category, illustration, unit, minimumQty, ...group }) {
  const { requiresWashing, requiresIroning, excludedBranchIds } = group;
  const speeds = group.services.map(({ speed, priceIdr, turnaroundHours, branchPricesIdr }) => ({
    speed,
    priceIdr,
    turnaroundHours,
    branchPricesIdr,
  }));
  return {
    name,
    category,
    illustration,
    unit,
    minimumQty,
    requiresWashing,
    requiresIroning,
    excludedBranchIds,
    speeds,
  };
}

export function listFavoriteGroups(groups) {
  return groups.filter(({ favoriteRank }) => favoriteRank !== null).sort(compareFavoriteRanks);
}

export function getNextFavoriteRank(services) {
  return Math.max(-1, ...services.map(({ favoriteRank }) => favoriteRank ?? -1)) + 1;
}

/** Returns the favourites. A short catalog is returned whole, and one without favourites is cut. */
export function listTileGroups(groups) {
  // The extra tile is the one that would open the full list.
  if (groups.length <= DEFAULT_TILE_COUNT + 1) return [...groups].sort(compareFavoriteRanks);
  const favorites = listFavoriteGroups(groups);
  return favorites.length > 0 ? favorites : groups.slice(0, DEFAULT_TILE_COUNT);
}
