import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import ListCard from "../../components/ListCard.js";
import SectionHeader from "../../components/SectionHeader.js";
import {
  DASHBOARD_CLOCK_INTERVAL_MS,
  getDashboardSessionLimit,
} from "../../domain/dashboard/dashboard.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useTodayFigures } from "../../hooks/reports/useReports.js";
import { useNow } from "../../hooks/useNow.js";
import { useSelectedBranches } from "../../hooks/useSelectedBranches.js";
import { useHasRole } from "../../hooks/useSession.js";
import BranchRow from "./BranchRow.js";

function BranchSection({ cashSessions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useHasRole(OWNER_ROLES);
  const branches = useSelectedBranches();
  const branchFigures = useTodayFigures(useNow(DASHBOARD_CLOCK_INTERVAL_MS)).data?.branches ?? [];
  const maxRevenueIdr =
    branches.length > 1 ? Math.max(0, ...branchFigures.map(({ revenueIdr }) => revenueIdr)) : 0;
  // A truncated result cannot show that a branch has no open session.
  const isTruncated = cashSessions.length === getDashboardSessionLimit(branches.length);
  const action = isOwner
    ? { label: t("menu.entries.Reports"), onPress: () => navigation.navigate("Reports") }
    : { label: t("dashboard.history"), onPress: () => navigation.navigate("CashSessionHistory") };

  function openSessions(branchSessions) {
    if (isTruncated || branchSessions.length > 1) navigation.navigate("CashSessionHistory");
    else if (branchSessions.length === 0) navigation.navigate("CashSession");
    else navigation.navigate("CashSessionDetail", { sessionId: branchSessions[0].id });
  }

  function renderBranch({ id, name }) {
    const branchSessions = cashSessions.filter(({ branchId }) => branchId === id);
    return (
      <BranchRow
        key={id}
        name={name}
        revenueIdr={branchFigures.find((figures) => figures.id === id)?.revenueIdr}
        maxRevenueIdr={maxRevenueIdr}
        cashSessions={branchSessions}
        emptyText={isTruncated ? t("dashboard.seeSessions") : t("dashboard.noSession")}
        onPress={() => openSessions(branchSessions)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t("dashboard.branches", { count: branches.length })} action={action} />
      <ListCard>{branches.map(renderBranch)}</ListCard>
    </>
  );
}

export default memo(BranchSection);
