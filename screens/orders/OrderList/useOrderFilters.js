import { useNavigation, useRoute } from "@react-navigation/native";
import { canFilterByDate, UNCOLLECTED_DAY_COUNTS } from "../../../domain/orderFilter.js";

/** Keeps the filters in the route's params, so that a link to the list replaces all of them. */
export function useOrderFilters() {
  const navigation = useNavigation();
  const {
    status: filter = "active",
    date = null,
    uncollectedDayCount = UNCOLLECTED_DAY_COUNTS[0],
  } = useRoute().params ?? {};

  return {
    filter,
    date,
    uncollectedDayCount,
    selectFilter: (status) =>
      navigation.setParams({ status, date: canFilterByDate(status) ? date : null }),
    selectDate: (newDate) =>
      navigation.setParams({ status: canFilterByDate(filter) ? filter : "all", date: newDate }),
    selectUncollectedDayCount: (count) => navigation.setParams({ uncollectedDayCount: count }),
  };
}
