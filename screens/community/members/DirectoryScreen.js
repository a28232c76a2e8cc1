import { useState } from "react";
import { useTranslation } from "react-i18next";
import GroupedList from "../../../components/GroupedList.js";
import NoMatchState from "../../../components/NoMatchState.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SearchField from "../../../components/SearchField.js";
import { isManagedBy } from "../../../domain/community/community.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useDirectory } from "../../../hooks/community/useCommunityRecords.js";
import MemberRow from "./MemberRow.js";
import StandingBadge from "./StandingBadge.js";

export default function DirectoryScreen() {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const [searchText, setSearchText] = useState("");
  const members = useDirectory(searchText);

  return (
    <ScreenContainer
      title={t("community.members.directory")}
      isScrollable={false}
      toolbar={
        <SearchField
          placeholder={t("community.members.search")}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <GroupedList
        result={members}
        emptyState={<NoMatchState />}
        renderRow={(member) => (
          <MemberRow
            member={member}
            trailing={
              isManagedBy(community, member.businessId) && <StandingBadge standing="manager" />
            }
          />
        )}
      />
    </ScreenContainer>
  );
}
