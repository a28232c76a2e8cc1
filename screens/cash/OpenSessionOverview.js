import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import EmptySection from "../../components/EmptySection.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import QueryView from "../../components/QueryView.js";
import SectionHeader from "../../components/SectionHeader.js";
import { formatRupiah } from "../../domain/money.js";
import { useCashRemainders } from "../../hooks/cash/useCashDrops.js";
import { useOpenCashSessions } from "../../hooks/cash/useCashSessions.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSelectedBranches } from "../../hooks/useSelectedBranches.js";
import { useSession } from "../../hooks/useSession.js";
import CashSessionRow from "./CashSessionRow.js";
import ExpectedCashHero from "./ExpectedCashHero.js";

function BranchCash({ branch, cashSessions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters(branch.timeZone);
  const { data: remainders = [] } = useCashRemainders(branch.id);

  if (cashSessions.length === 0 && remainders.length === 0) {
    return (
      <EmptySection
        illustration="cashRegister"
        title={t("cashSession.emptyTitle")}
        hint={t("cashSession.emptyHint")}
      />
    );
  }
  return (
    <ListCard>
      {cashSessions.map((cashSession) => (
        <CashSessionRow key={cashSession.id} cashSession={cashSession} />
      ))}
      {remainders.map(({ id: sessionId, staffName, amountIdr, leftAt }) => (
        <ListRow
          key={`${sessionId}-remainder`}
          leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
          title={t("cashRemainders.amount")}
          subtitle={`${staffName} · ${formatDate(leftAt, "dayMonthTime")}`}
          value={formatRupiah(amountIdr)}
          onPress={() => navigation.navigate("CashSessionDetail", { sessionId })}
        />
      ))}
    </ListCard>
  );
}

export default function OpenSessionOverview() {
  const branches = useSelectedBranches();
  const openSessions = useOpenCashSessions(useSession().selectedBranchId);

  return (
    <>
      <ExpectedCashHero
        cashSessions={openSessions.data}
        accessory={<BranchPicker allowsAll variant="inverse" />}
      />
      <QueryView result={openSessions} skeletonHeights={[100, 100]}>
        {(cashSessions) =>
          branches.map((branch) => (
            <Fragment key={branch.id}>
              <SectionHeader title={branch.name} />
              <BranchCash
                branch={branch}
                cashSessions={cashSessions.filter(({ branchId }) => branchId === branch.id)}
              />
            </Fragment>
          ))
        }
      </QueryView>
    </>
  );
}
