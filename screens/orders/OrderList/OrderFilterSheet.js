import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import ChipGroup from "../../../components/ChipGroup.js";
import DateTimeField from "../../../components/DateTimeField.js";
import Sheet from "../../../components/Sheet.js";
import TextButton from "../../../components/TextButton.js";
import { getBusinessDate, getPeriodRange, shiftPeriod } from "../../../domain/businessDate.js";
import { ATTENTION_FILTERS } from "../../../domain/orders/orderFilter.js";
import { ORDER_STATUSES } from "../../../domain/orders/orderStatus.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useNow } from "../../../hooks/useNow.js";
import { useSession } from "../../../hooks/useSession.js";
import { selectBranch } from "../../../hooks/useSessionStore.js";
import { getFilterLabel } from "../../../utils/orderDisplay.js";

const STATUS_FILTERS = ["active", ...ORDER_STATUSES];

/** Each choice applies at once. `countOrders(filter)` returns the count on a chip, if any. */
export default function OrderFilterSheet({ filters, countOrders, onClose }) {
  const { t } = useTranslation();
  const { staff, branches, selectedBranchId } = useSession();
  const { timeZone } = useFormatters();
  const now = useNow();
  const today = getBusinessDate(now, timeZone);
  const toFilterOption = (value) => ({
    value,
    label: getFilterLabel(t, value),
    count: countOrders(value),
  });
  const branchOptions = [
    { value: null, label: t("common.allBranches") },
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const dateOptions = [
    { value: null, label: t("orderList.allDates") },
    { value: today, label: t("common.today") },
    { value: shiftPeriod(today, -1), label: t("common.yesterday") },
  ];

  return (
    <Sheet
      title={t("orderList.filter")}
      headerRight={
        <TextButton
          label={t("orderList.clearFilters")}
          disabled={!filters.isNarrowed}
          onPress={filters.clear}
        />
      }
      footer={<Button label={t("orderList.showOrders")} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipGroup
        label={t("orderList.status")}
        options={STATUS_FILTERS.map(toFilterOption)}
        value={filters.filter}
        onChange={filters.selectFilter}
      />
      <ChipGroup
        label={t("orderList.attention")}
        options={ATTENTION_FILTERS.map(toFilterOption)}
        value={filters.filter}
        onChange={filters.selectFilter}
      />
      {staff.role === "owner" && branches.length > 1 && (
        <ChipGroup
          layout="scroll"
          label={t("orderList.branch")}
          options={branchOptions}
          value={selectedBranchId}
          onChange={selectBranch}
        />
      )}
      <ChipGroup
        label={t("orderList.date")}
        options={dateOptions}
        value={filters.date}
        onChange={filters.selectDate}
      />
      <DateTimeField
        label={t("orderList.otherDate")}
        maximumDate={now}
        value={filters.date && getPeriodRange(filters.date, timeZone).start}
        onChange={(date) => filters.selectDate(getBusinessDate(date, timeZone))}
      />
    </Sheet>
  );
}
