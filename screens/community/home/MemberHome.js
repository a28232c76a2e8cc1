import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import IconButton from "../../../components/IconButton.js";
import QueryView from "../../../components/QueryView.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { isCommunityClosed } from "../../../domain/community/community.js";
import { useTopAnnouncements } from "../../../hooks/community/useAnnouncements.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import {
  useCashBook,
  useLatestBills,
  useLatestProof,
  useMemberAccount,
} from "../../../hooks/community/useCommunityRecords.js";
import { combineResults } from "../../../hooks/useLiveData.js";
import AnnouncementSection from "./AnnouncementSection.js";
import CashBookCard from "./CashBookCard.js";
import LatestProofBanner from "./LatestProofBanner.js";
import MemberHero from "./MemberHero.js";
import OwnBillSection from "./OwnBillSection.js";
import SettingsButton from "./SettingsButton.js";

export default function MemberHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community, membership, isActiveMember } = useCommunity();
  const result = combineResults({
    account: useMemberAccount(membership.memberId),
    latestBills: useLatestBills(membership.memberId),
    latestProof: useLatestProof(membership.memberId),
    cashBook: useCashBook(),
    announcements: useTopAnnouncements(),
  });
  const inactiveReason = isCommunityClosed(community) ? "closed" : membership.status;

  return (
    <ScreenContainer
      title={t("tabs.Community")}
      headerActions={
        <>
          {isActiveMember && (
            <IconButton
              icon="people-outline"
              label={t("community.members.directory")}
              onPress={() => navigation.navigate("CommunityDirectory")}
            />
          )}
          <SettingsButton />
        </>
      }
    >
      <QueryView result={result} skeletonHeights={[190, 72, 190]}>
        {({ account, latestBills, latestProof, cashBook, announcements }) => (
          <>
            <MemberHero account={account} />
            {!isActiveMember && (
              <Banner
                tone="warning"
                message={t(`community.home.inactiveReasons.${inactiveReason}`)}
              />
            )}
            {latestProof && <LatestProofBanner proof={latestProof} />}
            {announcements && <AnnouncementSection announcements={announcements} />}
            {cashBook && <CashBookCard cashBook={cashBook} />}
            <OwnBillSection account={account} latestBills={latestBills} />
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
