import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import EmptySection from "../../components/EmptySection.js";
import ListCard from "../../components/ListCard.js";
import QueryView from "../../components/QueryView.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useOpenCashSessions } from "../../hooks/cash/useCashSessions.js";
import { useSelectedBranches } from "../../hooks/useSelectedBranches.js";
import { useSession } from "../../hooks/useSession.js";
import CashSessionRow from "./CashSessionRow.js";
import ExpectedCashHero from "./ExpectedCashHero.js";

function BranchSessions({ cashSessions }) {
  const { t } = useTranslation();

  if (cashSessions.length === 0) {
    return <EmptySection illustration="cashRegister" title={t("cashSession.emptyTitle")} />;
  }
  return (
    <ListCard>
      {cashSessions.map((cashSession) => (
        <CashSessionRow key={cashSession.id} cashSession={cashSession} />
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
          branches.map(({ id, name }) => (
            <Fragment key={id}>
              <SectionHeader title={name} />
              <BranchSessions
                cashSessions={cashSessions.filter(({ branchId }) => branchId === id)}
              />
            </Fragment>
          ))
        }
      </QueryView>
    </>
  );
}
