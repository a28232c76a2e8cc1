import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import CheckboxIcon from "../../../components/CheckboxIcon.js";
import NoMatchState from "../../../components/NoMatchState.js";
import SearchSheet from "../../../components/SearchSheet.js";
import Text from "../../../components/Text.js";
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
        member={account}
        onPress={isSelectable(account) ? () => onSelect(account) : undefined}
        {...checkboxProps}
      />
    );
  }

  return (
    <SearchSheet
      title={title}
      placeholder={t("community.members.search")}
      searchText={searchText}
      result={result}
      header={hint && <Text tone="secondary">{hint}</Text>}
      emptyState={<NoMatchState />}
      renderRow={renderAccount}
      footer={
        selectedIds && (
          <Button
            label={t("community.members.confirmSelection", { count: selectedIds.length })}
            onPress={onClose}
          />
        )
      }
      onSearch={setSearchText}
      onClose={onClose}
    >
      {children}
    </SearchSheet>
  );
}
