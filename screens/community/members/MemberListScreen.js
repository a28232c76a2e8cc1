import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import IconButton from "../../../components/IconButton.js";
import ListCard from "../../../components/ListCard.js";
import PaginatedList from "../../../components/PaginatedList.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { getStanding } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useMemberAccounts, useOverview } from "../../../hooks/community/useCommunityRecords.js";
import AccountListEmptyState from "./AccountListEmptyState.js";
import AccountListToolbar from "./AccountListToolbar.js";
import ApplicationActions from "./ApplicationActions.js";
import MemberFormSheet from "./MemberFormSheet.js";
import MemberRow from "./MemberRow.js";
import StandingBadge from "./StandingBadge.js";

export default function MemberListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { today } = useCommunity();
  const [filter, setFilter] = useState(route.params?.filter ?? "active");
  const [searchText, setSearchText] = useState("");
  const [isAdding, setIsAdding] = useState(false);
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

  function renderAccount({ item: account }) {
    const openMember = () => navigation.navigate("CommunityMember", { memberId: account.id });
    if (account.status === "pending") {
      return (
        <Card>
          <MemberRow member={account} onPress={openMember} />
          <ApplicationActions key={account.id} account={account} size="small" />
        </Card>
      );
    }
    return (
      <ListCard>
        <MemberRow
          member={account}
          trailing={<StandingBadge standing={getStanding(account, today)} />}
          onPress={openMember}
        />
      </ListCard>
    );
  }

  return (
    <ScreenContainer
      title={t("community.members.title")}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="person-add-outline"
          label={t("community.members.add")}
          onPress={() => setIsAdding(true)}
        />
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
      <PaginatedList
        result={accounts}
        emptyState={<AccountListEmptyState filter={filter} searchText={searchText} />}
        renderItem={renderAccount}
      />
      {isAdding && <MemberFormSheet onClose={() => setIsAdding(false)} />}
    </ScreenContainer>
  );
}
