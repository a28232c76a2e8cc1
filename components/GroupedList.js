import { StyleSheet, View } from "react-native";
import { groupBy } from "../domain/collections.js";
import { colors, radii, spacing } from "../theme/index.js";
import Divider from "./Divider.js";
import ErrorBoundary from "./errorBoundaries/ErrorBoundary.js";
import RowErrorBoundary from "./errorBoundaries/RowErrorBoundary.js";
import PaginatedList from "./PaginatedList.js";
import Row from "./Row.js";
import Text from "./Text.js";

/** A malformed record joins the group without a title, so that the other groups still render. */
function findGroupTitle(record, getGroupTitle) {
  try {
    return getGroupTitle(record);
  } catch {
    return null;
  }
}

function listItems({ data, hasMore }, getGroupTitle) {
  const groups = [...groupBy(data, (record) => findGroupTitle(record, getGroupTitle))];
  return groups.flatMap(([title, records], groupIndex) => {
    // `hasMore` is undefined for a cached result, which may also end inside a group.
    const isComplete = groupIndex < groups.length - 1 || hasMore === false;
    const group = { title, records, isComplete, isFirst: groupIndex === 0 };
    return records.map((record) => ({ id: record.id, record, group }));
  });
}

function GroupHeader({ group: { title, records, isComplete }, getGroupTotal }) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="label" tone="secondary" style={styles.title}>
        {title}
      </Text>
      {getGroupTotal && isComplete && (
        <Text variant="label" tone="secondary">
          {getGroupTotal(records)}
        </Text>
      )}
    </Row>
  );
}

/**
 * A PaginatedList that draws the records with the same `getGroupTitle(record)` as one card of
 * `renderRow(record)` rows. `getGroupTotal(records)` is shown once the whole group has loaded.
 * `renderGroupHeader({ title, records, isComplete, isFirst })` replaces the header.
 */
export default function GroupedList({
  result,
  getGroupTitle = () => null,
  getGroupTotal,
  renderGroupHeader = (group) => <GroupHeader group={group} getGroupTotal={getGroupTotal} />,
  renderRow,
  ...listProps
}) {
  function renderItem({ item: { record, group } }) {
    const isFirst = record === group.records[0];
    const isLast = record === group.records.at(-1);
    return (
      <View style={isLast && styles.groupEnd}>
        {isFirst && group.title && (
          <ErrorBoundary
            source="row"
            resetKey={group}
            renderFallback={() => <GroupHeader group={group} />}
          >
            {renderGroupHeader(group)}
          </ErrorBoundary>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {!isFirst && <Divider />}
          <RowErrorBoundary item={record} renderRow={() => renderRow(record)} />
        </View>
      </View>
    );
  }

  return (
    <PaginatedList
      result={{ ...result, data: result.data && listItems(result, getGroupTitle) }}
      ItemSeparatorComponent={null}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  title: { flex: 1 },
  groupEnd: { paddingBottom: spacing.md },
  row: {
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
  },
});
