import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import {
  canFilterByDate,
  TAB_FILTERS,
  UNCOLLECTED_DAY_COUNTS,
} from "../../../domain/orders/orderFilter.js";

/** Keeps the filters in the route's params, so that a link to the list replaces all of them. */
export function useOrderFilters() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [search, setSearch] = useState({ params, text: "" });
  const {
    status: filter = TAB_FILTERS[0],
    date = null,
    uncollectedDayCount = UNCOLLECTED_DAY_COUNTS[0],
  } = params ?? {};
  const tab = TAB_FILTERS.includes(filter) ? filter : "all";

  return {
    tab,
    filter,
    date,
    uncollectedDayCount,
    isNarrowed: filter !== tab || date !== null,
    // A search overrides the filters, so it ends when a link sets new ones.
    searchText: search.params === params ? search.text : "",
    setSearchText: (text) => setSearch({ params, text }),
    selectFilter: (status) =>
      navigation.setParams({ status, date: canFilterByDate(status) ? date : null }),
    selectDate: (newDate) =>
      navigation.setParams({
        status: newDate === null || canFilterByDate(filter) ? filter : "all",
        date: newDate,
      }),
    selectUncollectedDayCount: (count) => navigation.setParams({ uncollectedDayCount: count }),
    clear: () => navigation.setParams({ status: tab, date: null }),
  };
}
