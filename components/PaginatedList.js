import { NavigationContext } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../theme/index.js";
import CachedNotice from "./CachedNotice.js";
import RowErrorBoundary from "./errorBoundaries/RowErrorBoundary.js";
import ListFooter from "./ListFooter.js";
import QueryView from "./QueryView.js";

// New records arrive at the top, where the user must see them.
const CONTENT_POSITION = { disabled: true };

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A virtualized list of a query's `result`, with its loading, error and empty states. `header`
 * scrolls with the list. Other props go to FlashList.
 */
export default function PaginatedList({
  result,
  header,
  emptyState = null,
  skeletonHeights,
  renderItem,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const hasHeader = Boolean(header || result.cachedAt);

  function loadNextPage() {
    // A hidden screen's list can have no height, and is then always at its end.
    if (navigation?.isFocused() !== false) result.loadMore?.();
  }

  return (
    <FlashList
      data={result.data ?? []}
      keyExtractor={(record) => record.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.xl }}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        hasHeader ? (
          <View style={styles.header}>
            {header}
            <CachedNotice cachedAt={result.cachedAt} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <QueryView
          result={result}
          emptyState={result.continueSearch ? null : emptyState}
          skeletonHeights={skeletonHeights}
        />
      }
      ListFooterComponent={<ListFooter result={result} />}
      renderItem={(info) => (
        <RowErrorBoundary isCard item={info.item} renderRow={() => renderItem(info)} />
      )}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: 10 },
});
