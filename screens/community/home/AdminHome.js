import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconButton from "../../../components/IconButton.js";
import QueryView from "../../../components/QueryView.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import ShortcutGrid from "../../../components/ShortcutGrid.js";
import { useTopAnnouncements } from "../../../hooks/community/useAnnouncements.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import {
  useCashBook,
  useDuesRun,
  useOldestArrears,
  useOldestPendingProofs,
  useOverview,
} from "../../../hooks/community/useCommunityRecords.js";
import { combineResults } from "../../../hooks/useLiveData.js";
import DuesPlanSummary from "../billing/DuesPlanSummary.js";
import RunBanners from "../billing/RunBanners.js";
import AnnouncementSection from "./AnnouncementSection.js";
import ArrearsSection from "./ArrearsSection.js";
import CashBookCard from "./CashBookCard.js";
import CommunityHero from "./CommunityHero.js";
import DuesProgress from "./DuesProgress.js";
import MemberNotice from "./MemberNotice.js";
import ProofSection from "./ProofSection.js";
import SettingsButton from "./SettingsButton.js";

const SHORTCUTS = [
  { routeName: "CommunityBilling", icon: "add-circle-outline", tone: "primary" },
  { routeName: "CommunityMemberList", icon: "people-outline", tone: "aqua" },
  { routeName: "CommunityMatrix", icon: "calendar-outline", tone: "violet" },
  { routeName: "CommunityCashBook", icon: "wallet-outline", tone: "success" },
];

export default function AdminHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community, currentPeriod } = useCommunity();
  const result = combineResults({
    overview: useOverview(),
    duesRun: useDuesRun(currentPeriod),
    proofs: useOldestPendingProofs(),
    debtors: useOldestArrears(),
    cashBook: useCashBook(),
    announcements: useTopAnnouncements(),
  });
  const isMonthIssued = community.issuedDuesPeriods.includes(currentPeriod);
  const shortcuts = SHORTCUTS.map(({ routeName, ...shortcut }) => ({
    ...shortcut,
    label: t(`community.home.shortcuts.${routeName}`),
    onPress: () => navigation.navigate(routeName),
  }));

  return (
    <ScreenContainer
      title={t("tabs.Community")}
      headerActions={
        <>
          <IconButton
            icon="qr-code-outline"
            label={t("community.invite.title")}
            onPress={() => navigation.navigate("CommunityInvite")}
          />
          <SettingsButton />
        </>
      }
    >
      <QueryView result={result} skeletonHeights={[180, 96, 72, 130]}>
        {({ overview, duesRun, proofs, debtors, cashBook, announcements }) => (
          <>
            <CommunityHero
              subtitle={t("community.members.count", { count: overview.activeMemberCount })}
            >
              {isMonthIssued && duesRun ? <DuesProgress duesRun={duesRun} /> : <DuesPlanSummary />}
            </CommunityHero>
            {duesRun && <RunBanners run={duesRun} />}
            <ShortcutGrid shortcuts={shortcuts} />
            <MemberNotice overview={overview} />
            <ProofSection proofs={proofs} totalCount={overview.pendingProofCount} />
            <AnnouncementSection announcements={announcements} />
            <ArrearsSection debtors={debtors} overview={overview} />
            <CashBookCard cashBook={cashBook} />
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
