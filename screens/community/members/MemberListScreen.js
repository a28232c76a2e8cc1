import { useState } from "react";
import { useTranslation } from "react-i18next";
import GroupedList from "../../../components/GroupedList.js";
import IconButton from "../../../components/IconButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useMemberAccounts, useOverview } from "../../../hooks/community/useCommunityRecords.js";
import AccountListEmptyState from "./AccountListEmptyState.js";
import AccountListToolbar from "./AccountListToolbar.js";
import MemberAccountRow from "./MemberAccountRow.js";
import MemberFormSheet from "./MemberFormSheet.js";

export default function MemberListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params?.filter ?? "active");
  const [searchText, setSearchText] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const { community } = useCommunity();
  const { data: overview } = useOverview();
  const accounts = useMemberAccounts(filter, searchText);
  const filterOptions = [
    { value: "active", label: t("community.filters.active"), count: overview?.activeMemberCount },
    {
      value: "pending",
      label: t("community.standings.pending"),
      count: overview?.pendingMemberCount,
    },
    { value: "former", label: t("community.filters.former") },
  ];

  return (
    <ScreenContainer
      title={t("community.members.title")}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            icon="cloud-upload-outline"
            label={t("imports.kinds.members.open")}
            onPress={() =>
              navigation.navigate("Import", { kind: "members", communityId: community.id })
            }
          />
          <IconButton
            icon="person-add-outline"
            label={t("community.members.add")}
            onPress={() => setIsAdding(true)}
          />
        </>
      }
      toolbar={
        <AccountListToolbar
          searchText={searchText}
          onSearch={setSearchText}
          filterOptions={filterOptions}
          filter={filter}
          onFilter={setFilter}
        />
      }
    >
      <GroupedList
        result={accounts}
        emptyState={<AccountListEmptyState filter={filter} searchText={searchText} />}
        renderRow={(account) => <MemberAccountRow account={account} />}
      />
      {isAdding && <MemberFormSheet onClose={() => setIsAdding(false)} />}
    </ScreenContainer>
  );
}
