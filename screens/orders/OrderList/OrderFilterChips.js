import { useTranslation } from "react-i18next";
import ChipGroup from "../../../components/ChipGroup.js";
import { sumBy } from "../../../domain/collections.js";
import { FILTER_STATUSES } from "../../../domain/orders/orderFilter.js";
import { OPEN_STATUSES, ORDER_STATUSES } from "../../../domain/orders/orderStatus.js";
import { useStatusCounts } from "../../../hooks/reports/useSummaries.js";
import { useSession } from "../../../hooks/useSession.js";

const COUNTED_FILTERS = ["active", ...OPEN_STATUSES, "inProgress"];
const FILTERS = [
  ...COUNTED_FILTERS,
  "overdue",
  "uncollected",
  "refundDue",
  "delivered",
  "cancelled",
  "all",
];

export default function OrderFilterChips({ filters }) {
  const { t } = useTranslation();
  const statusCounts = useStatusCounts(useSession().selectedBranchId).data;

  function countOrders(filter) {
    // The counts cover all dates.
    if (!statusCounts || filters.date || !COUNTED_FILTERS.includes(filter)) return undefined;
    return sumBy(FILTER_STATUSES[filter], (status) => statusCounts[status]) || undefined;
  }

  const options = FILTERS.map((filter) => ({
    value: filter,
    label: ORDER_STATUSES.includes(filter)
      ? t(`orderStatuses.${filter}`)
      : t(`orders.list.filters.${filter}`),
    count: countOrders(filter),
  }));

  return (
    <ChipGroup
      layout="scroll"
      options={options}
      value={filters.filter}
      onChange={filters.selectFilter}
    />
  );
}
