import { useTranslation } from "react-i18next";
import Chip from "../../../components/Chip.js";
import ChipScroller from "../../../components/ChipScroller.js";
import { UNCOLLECTED_DAY_COUNTS } from "../../../domain/orders/orderFilter.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { getFilterLabel } from "../../../utils/orderDisplay.js";

/** The filters that the tabs do not show. Pressing one removes it. */
export default function AppliedFilters({ filters }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { tab, filter, date } = filters;
  const dayCounts = filter === "uncollected" ? UNCOLLECTED_DAY_COUNTS : [];

  const chips = [
    filter !== tab && (
      <Chip
        key="filter"
        isSelected
        icon="close"
        label={getFilterLabel(t, filter)}
        onPress={() => filters.selectFilter(tab)}
      />
    ),
    date && (
      <Chip
        key="date"
        isSelected
        icon="close"
        label={formatPeriod(date, "longDate")}
        onPress={() => filters.selectDate(null)}
      />
    ),
    ...dayCounts.map((count) => (
      <Chip
        key={count}
        isSelected={count === filters.uncollectedDayCount}
        label={t("orderList.minimumDays", { count })}
        onPress={() => filters.selectUncollectedDayCount(count)}
      />
    )),
  ];

  return <ChipScroller chips={chips.filter(Boolean)} selectedKey="filter" />;
}
