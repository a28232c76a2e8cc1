import { planServiceGroup } from "../services/planServiceGroup.js";
import { getGroupTerms, groupServices } from "../services/serviceGroups.js";
import { splitSpeedSuffix, suggestServiceTerms } from "../services/serviceSuggestions.js";
import { isSameName } from "../uniqueName.js";

const IRONED_ILLUSTRATIONS = ["basket", "iron", "shirt", "trousers", "dress", "suit", "curtain"];

/** Equal for the spellings of one service, such as "Kiloan (express)" and "Kiloan Ekspres". */
export function toServiceKey(name) {
  const { groupName, speed } = splitSpeedSuffix(name);
  return `${groupName.toLowerCase()} ${speed}`;
}

function createGroupTerms(name, { unit, category, minimumQty }) {
  const suggestion = suggestServiceTerms(name, unit);
  return {
    ...suggestion,
    name,
    unit,
    minimumQty,
    category: category ?? suggestion.category,
    requiresIroning:
      !suggestion.requiresWashing || IRONED_ILLUSTRATIONS.includes(suggestion.illustration),
  };
}

/** A speed joins its stored group, unless their units or minimums differ. */
function createGroupInput(catalog, { id, profile }) {
  const { name, unit, minimumQty, priceIdr, turnaroundHours } = profile;
  const { groupName, speed } = splitSpeedSuffix(name);
  const speedTerms = { speed, priceIdr, turnaroundHours };
  const group = groupServices(catalog.filter(({ archived }) => !archived)).find((other) =>
    isSameName(other.name, groupName),
  );
  if (!group || group.services.some((service) => service.speed === speed)) {
    return { ...createGroupTerms(groupName, profile), groupId: id, speeds: [speedTerms] };
  }
  if (group.unit !== unit || (minimumQty !== null && minimumQty !== group.minimumQty)) {
    const speeds = [{ ...speedTerms, speed: "regular" }];
    return { ...createGroupTerms(name, profile), groupId: id, speeds };
  }
  const terms = getGroupTerms(group);
  return { ...terms, groupId: group.id, speeds: [speedTerms, ...terms.speeds] };
}

/** Returns the `service` of `entry`, and the `catalog` with it. Throws when its name is taken. */
export function planServiceEntry(catalog, entry) {
  const [service] = planServiceGroup(catalog, createGroupInput(catalog, entry));
  return { service, catalog: [...catalog.filter(({ id }) => id !== service.id), service] };
}
