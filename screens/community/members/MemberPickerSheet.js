import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import CheckboxIcon from "../../../components/CheckboxIcon.js";
import Column from "../../../components/Column.js";
import ListFooter from "../../../components/ListFooter.js";
import NoMatchState from "../../../components/NoMatchState.js";
import QueryView from "../../../components/QueryView.js";
import SearchField from "../../../components/SearchField.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import TextButton from "../../../components/TextButton.js";
import { useMemberAccounts } from "../../../hooks/community/useCommunityRecords.js";
import MemberRow from "./MemberRow.js";

function isAlwaysSelectable() {
  return true;
}

/**
 * Searches the members of `filter`, and disables those for which `isSelectable` is false. With
 * `selectedIds`, it shows checkboxes and a button that closes it.
 */
export default function MemberPickerSheet({
  title,
  hint,
  filter = "active",
  selectedIds,
  isSelectable = isAlwaysSelectable,
  onSelect,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const result = useMemberAccounts(filter, searchText);

  function renderAccount(account) {
    const isChecked = selectedIds?.includes(account.id);
    const checkboxProps = selectedIds && {
      role: "checkbox",
      "aria-checked": isChecked,
      trailing: <CheckboxIcon isChecked={isChecked} />,
    };
    return (
      <MemberRow
        key={account.id}
        member={account}
        onPress={isSelectable(account) ? () => onSelect(account) : undefined}
        {...checkboxProps}
      />
    );
  }

  return (
    <Sheet
      title={title}
      footer={
        selectedIds && (
          <Button
            label={t("community.members.confirmSelection", { count: selectedIds.length })}
            onPress={onClose}
          />
        )
      }
      onClose={onClose}
    >
      {hint && <Text tone="secondary">{hint}</Text>}
      <SearchField
        placeholder={t("community.members.search")}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView result={result} emptyState={<NoMatchState />} skeletonHeights={[72, 72, 72]}>
        {(accounts) => <Column>{accounts.map(renderAccount)}</Column>}
      </QueryView>
      {result.hasMore && result.loadMore ? (
        <TextButton label={t("community.members.loadMore")} onPress={result.loadMore} />
      ) : (
        <ListFooter result={result} />
      )}
      {children}
    </Sheet>
  );
}
