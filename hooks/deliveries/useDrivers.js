import { queryActiveDrivers, queryDriverPositions } from "../../data/deliveries/drivers.js";
import { combineResults, useLiveQuery } from "../useLiveData.js";

/** Returns the active drivers by name, each with a `position` that is null off duty. */
export function useDrivers() {
  const result = combineResults({
    drivers: useLiveQuery("activeDrivers", queryActiveDrivers),
    positions: useLiveQuery("driverPositions", queryDriverPositions),
  });
  const data = result.data?.drivers
    .map((driver) => ({
      ...driver,
      position: result.data.positions.find(({ id }) => id === driver.id) ?? null,
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return { ...result, data };
}
