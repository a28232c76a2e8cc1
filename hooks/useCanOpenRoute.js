import { createContext, useContext } from "react";

export const RouteNamesContext = createContext([]);

/** Returns `canOpenRoute(routeName)` for the signed-in role. */
export function useCanOpenRoute() {
  const routeNames = useContext(RouteNamesContext);
  return (routeName) => routeNames.includes(routeName);
}
