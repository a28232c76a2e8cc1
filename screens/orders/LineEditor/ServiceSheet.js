import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../../components/Column.js";
import GroupedList from "../../../components/GroupedList.js";
import Illustration from "../../../components/Illustration.js";
import ListRow from "../../../components/ListRow.js";
import NoMatchState from "../../../components/NoMatchState.js";
import Sheet from "../../../components/Sheet.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { spacing } from "../../../theme/index.js";
import { formatTurnaround, formatUnitPrice } from "../../services/serviceDisplay.js";
import { useServiceFilter } from "../../services/useServiceFilter.js";

export default function ServiceSheet({ groups, isSelected, onSelect, onClose }) {
  const { t } = useTranslation();
  const { matches, searchField, categoryChips } = useServiceFilter(groups);

  function selectGroup(group) {
    onClose();
    onSelect(group);
  }

  function renderRow(group) {
    const turnarounds = group.services.map((service) =>
      formatTurnaround(t, service.turnaroundHours),
    );
    return (
      <ListRow
        aria-selected={isSelected(group)}
        leading={<Illustration name={group.illustration} />}
        title={group.name}
        subtitle={turnarounds.join(" · ")}
        value={formatUnitPrice(group.priceIdr, group.unit)}
        trailing={
          isSelected(group) && (
            <StatusBadge tone="primary" icon="checkmark" label={t("orders.lines.added")} />
          )
        }
        onPress={() => selectGroup(group)}
      />
    );
  }

  return (
    <Sheet title={t("orders.lines.allTitle")} isScrollable={false} onClose={onClose}>
      <Column gap={spacing.md} style={styles.toolbar}>
        {searchField}
        {categoryChips}
      </Column>
      <GroupedList
        result={{ data: matches, hasMore: false }}
        emptyState={<NoMatchState />}
        getGroupTitle={(group) => t(`services.categories.${group.category}`)}
        renderRow={renderRow}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
