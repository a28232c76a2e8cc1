import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SectionHeader from "../../components/SectionHeader.js";
import TextButton from "../../components/TextButton.js";
import { getDashboardSessionLimit } from "../../domain/dashboard/dashboard.js";
import { useSelectedBranches } from "../../hooks/useSelectedBranches.js";
import { useSession } from "../../hooks/useSession.js";
import OpenSessionRow from "./OpenSessionRow.js";

export default function OpenSessionSection({ cashSessions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeBranch, staff } = useSession();
  const branches = useSelectedBranches();
  // A truncated result cannot show that a branch has no open session.
  const isTruncated = cashSessions.length === getDashboardSessionLimit(branches.length);

  function openSessions() {
    navigation.navigate("CashSession");
  }

  function openHistory() {
    navigation.navigate("CashSessionHistory");
  }

  function renderBranchRows({ id, name }) {
    const branchSessions = cashSessions.filter(({ branchId }) => branchId === id);
    if (branchSessions.length > 0 || isTruncated) {
      return branchSessions.map((cashSession) => (
        <OpenSessionRow key={cashSession.id} cashSession={cashSession} />
      ));
    }
    return (
      <ListRow
        key={id}
        leading={<IconTile icon="lock-closed-outline" tone="neutral" size={42} />}
        title={name}
        subtitle={t("dashboard.noSession")}
        onPress={id === activeBranch.id ? openSessions : undefined}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t("dashboard.cashSessions")}
        action={{ label: t("dashboard.history"), onPress: openHistory }}
      />
      <ListCard>
        {branches.flatMap(renderBranchRows)}
        {isTruncated && (
          <TextButton
            label={t("common.seeAll")}
            onPress={staff.role === "owner" ? openSessions : openHistory}
          />
        )}
      </ListCard>
    </>
  );
}
