import { queryInactiveCustomers } from "../../data/customers/inactiveCustomers.js";
import { getInactivityCutoff } from "../../domain/customers/inactiveCustomers.js";
import { usePaginatedQuery } from "../useLiveData.js";
import { useNow } from "../useNow.js";
import { useSession } from "../useSession.js";

/** The customers whose last visit was at least `dayCount` days ago. */
export function useInactiveCustomers(dayCount) {
  const { timeZone } = useSession().activeBranch;
  const cutoffMs = getInactivityCutoff(dayCount, useNow(), timeZone).getTime();
  return usePaginatedQuery("inactiveCustomers", queryInactiveCustomers, { cutoffMs });
}
