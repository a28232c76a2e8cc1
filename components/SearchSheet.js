import { StyleSheet } from "react-native";
import { spacing } from "../theme/index.js";
import GroupedList from "./GroupedList.js";
import SearchField from "./SearchField.js";
import Sheet from "./Sheet.js";

/** A full-height sheet with a search field above the rows of a paginated `result`. */
export default function SearchSheet({
  placeholder,
  searchText,
  result,
  header,
  emptyState,
  renderRow,
  onSearch,
  children,
  ...sheetProps
}) {
  return (
    <Sheet isScrollable={false} {...sheetProps}>
      <SearchField
        placeholder={placeholder}
        value={searchText}
        onChange={onSearch}
        style={styles.search}
      />
      <GroupedList result={result} header={header} emptyState={emptyState} renderRow={renderRow} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
