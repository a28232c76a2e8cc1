import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../../components/Column.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import SearchField from "../../../components/SearchField.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import { countFilteredOrders, TAB_FILTERS } from "../../../domain/orders/orderFilter.js";
import { useStatusCounts } from "../../../hooks/reports/useSummaries.js";
import { useSession } from "../../../hooks/useSession.js";
import { spacing } from "../../../theme/index.js";
import AppliedFilters from "./AppliedFilters.js";
import OrderFilterSheet from "./OrderFilterSheet.js";

export default function OrderListToolbar({ filters, isSearching, isAboveGroupHeader }) {
  const { t } = useTranslation();
  const statusCounts = useStatusCounts(useSession().selectedBranchId).data;
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  function countOrders(filter) {
    // The counts cover all dates.
    if (!statusCounts || filters.date) return undefined;
    return countFilteredOrders(filter, statusCounts) || undefined;
  }

  const tabs = TAB_FILTERS.map((filter) => ({
    value: filter,
    label: t(`orderList.tabs.${filter}`),
    count: countOrders(filter),
  }));

  return (
    <Column gap={spacing.md} style={isAboveGroupHeader && styles.aboveGroupHeader}>
      <Row>
        <Column fill>
          <SearchField
            placeholder={t("orderList.search")}
            value={filters.searchText}
            onChange={filters.setSearchText}
          />
        </Column>
        {!isSearching && (
          <IconButton
            icon="options-outline"
            label={t("orderList.filter")}
            variant={filters.isNarrowed ? "selected" : "default"}
            onPress={() => setIsFilterOpen(true)}
          />
        )}
      </Row>
      {!isSearching && (
        <SegmentedControl options={tabs} value={filters.tab} onChange={filters.selectFilter} />
      )}
      {!isSearching && filters.isNarrowed && <AppliedFilters filters={filters} />}
      {isFilterOpen && (
        <OrderFilterSheet
          filters={filters}
          countOrders={countOrders}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The first group header's touch target supplies the space below.
  aboveGroupHeader: { marginBottom: -spacing.sm },
});
