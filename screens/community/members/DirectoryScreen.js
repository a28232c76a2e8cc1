import { useState } from "react";
import { useTranslation } from "react-i18next";
import GroupedList from "../../../components/GroupedList.js";
import NoMatchState from "../../../components/NoMatchState.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SearchField from "../../../components/SearchField.js";
import { getAdminRole } from "../../../domain/community/roles.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useDirectory } from "../../../hooks/community/useCommunityRecords.js";
import MemberRow from "./MemberRow.js";
import StandingBadge from "./StandingBadge.js";

export default function DirectoryScreen() {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const [searchText, setSearchText] = useState("");
  const members = useDirectory(searchText);

  function renderMember(member) {
    const adminRole = getAdminRole(community, member.businessId);
    return (
      <MemberRow member={member} trailing={adminRole && <StandingBadge standing={adminRole} />} />
    );
  }

  return (
    <ScreenContainer
      title={t("community.members.directory")}
      isScrollable={false}
      toolbar={
        <SearchField
          placeholder={t("community.members.searchDirectory")}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <GroupedList result={members} emptyState={<NoMatchState />} renderRow={renderMember} />
    </ScreenContainer>
  );
}
