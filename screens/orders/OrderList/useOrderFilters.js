import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { canFilterByDate, UNCOLLECTED_DAY_COUNTS } from "../../../domain/orders/orderFilter.js";

/** Keeps the filters in the route's params, so that a link to the list replaces all of them. */
export function useOrderFilters() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [search, setSearch] = useState({ params, text: "" });
  const {
    status: filter = "active",
    date = null,
    uncollectedDayCount = UNCOLLECTED_DAY_COUNTS[0],
  } = params ?? {};

  return {
    filter,
    date,
    uncollectedDayCount,
    // A search overrides the filters, so it ends when a link sets new ones.
    searchText: search.params === params ? search.text : "",
    setSearchText: (text) => setSearch({ params, text }),
    selectFilter: (status) =>
      navigation.setParams({ status, date: canFilterByDate(status) ? date : null }),
    selectDate: (newDate) =>
      navigation.setParams({ status: canFilterByDate(filter) ? filter : "all", date: newDate }),
    selectUncollectedDayCount: (count) => navigation.setParams({ uncollectedDayCount: count }),
  };
}
