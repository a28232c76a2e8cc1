import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ChipGroup from "../../../components/ChipGroup.js";
import Column from "../../../components/Column.js";
import Row from "../../../components/Row.js";
import SearchField from "../../../components/SearchField.js";
import { UNCOLLECTED_DAY_COUNTS } from "../../../domain/orders/orderFilter.js";
import { spacing } from "../../../theme/index.js";
import DateFilterButton from "./DateFilterButton.js";
import OrderFilterChips from "./OrderFilterChips.js";

export default function OrderListToolbar({ filters, isSearching }) {
  const { t } = useTranslation();
  const dayCountOptions = UNCOLLECTED_DAY_COUNTS.map((count) => ({
    value: count,
    label: t("orders.list.minimumDays", { count }),
  }));

  return (
    <Column gap={spacing.md} style={styles.toolbar}>
      <Row>
        <Column fill>
          <SearchField
            placeholder={t("orders.list.search")}
            value={filters.searchText}
            onChange={filters.setSearchText}
          />
        </Column>
        {!isSearching && <DateFilterButton value={filters.date} onChange={filters.selectDate} />}
      </Row>
      {!isSearching && <OrderFilterChips filters={filters} />}
      {!isSearching && filters.filter === "uncollected" && (
        <ChipGroup
          layout="fill"
          options={dayCountOptions}
          value={filters.uncollectedDayCount}
          onChange={filters.selectUncollectedDayCount}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The list header's touch target supplies the space below.
  toolbar: { marginBottom: -spacing.sm },
});
