import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconButton from "../../../components/IconButton.js";
import QueryView from "../../../components/QueryView.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import ShortcutGrid from "../../../components/ShortcutGrid.js";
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
import IncompleteRunBanner from "../billing/IncompleteRunBanner.js";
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

export default function ManagerHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentPeriod } = useCommunity();
  const result = combineResults({
    overview: useOverview(),
    duesRun: useDuesRun(currentPeriod),
    proofs: useOldestPendingProofs(),
    debtors: useOldestArrears(),
    cashBook: useCashBook(),
  });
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
        {({ overview, duesRun, proofs, debtors, cashBook }) => (
          <>
            <CommunityHero
              subtitle={t("community.members.count", { count: overview.activeMemberCount })}
            >
              {duesRun ? <DuesProgress duesRun={duesRun} /> : <DuesPlanSummary />}
            </CommunityHero>
            {duesRun && <IncompleteRunBanner run={duesRun} />}
            <ShortcutGrid shortcuts={shortcuts} />
            <MemberNotice overview={overview} />
            <ProofSection proofs={proofs} totalCount={overview.pendingProofCount} />
            <ArrearsSection debtors={debtors} overview={overview} />
            <CashBookCard cashBook={cashBook} />
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
