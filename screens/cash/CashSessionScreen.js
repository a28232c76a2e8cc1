import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import OpenCashSessionSheet from "./OpenCashSessionSheet.js";
import OpenSessionOverview from "./OpenSessionOverview.js";
import OwnCashSession from "./OwnCashSession.js";

const SCOPES = ["own", "all"];

export default function CashSessionScreen({ navigation }) {
  const { t } = useTranslation();
  const { branches, selectedBranchId, activeBranch } = useSession();
  const isOwner = useHasRole(OWNER_ROLES);
  const ownSession = useOwnCashSession();
  const [scope, setScope] = useState("own");
  const [isOpening, setIsOpening] = useState(false);
  const hasNoSession = ownSession.data === null;
  const showsOverview = isOwner && (hasNoSession || scope === "all");
  const scopeOptions = SCOPES.map((value) => ({ value, label: t(`cashSession.scopes.${value}`) }));
  const openAction = {
    label: t("cashSession.open"),
    icon: "lock-open-outline",
    onPress: () => setIsOpening(true),
  };

  function showOpenedSession() {
    setIsOpening(false);
    setScope("own");
  }

  // After a lost response, only the listener reports the new session.
  if (isOpening && ownSession.data) showOpenedSession();

  function renderContent() {
    if (showsOverview) return <OpenSessionOverview />;
    if (ownSession.data) return <OwnCashSession cashSession={ownSession.data} />;
    return (
      <QueryView
        result={ownSession}
        skeletonHeights={[160, 100, 190]}
        emptyState={
          <EmptyState
            illustration="cashRegister"
            title={t("cashSession.emptyTitle")}
            hint={t("cashSession.emptyHint")}
            action={openAction}
          />
        }
      />
    );
  }

  return (
    <>
      <ScreenContainer
        title={t("cashSession.title")}
        isScrollable={showsOverview || !ownSession.data}
        headerActions={
          <IconButton
            icon="time-outline"
            label={t("cashSession.history")}
            onPress={() => navigation.navigate("CashSessionHistory")}
          />
        }
        toolbar={
          isOwner &&
          ownSession.data && (
            <SegmentedControl options={scopeOptions} value={scope} onChange={setScope} />
          )
        }
        footer={isOwner && hasNoSession && <Button {...openAction} />}
      >
        {renderContent()}
      </ScreenContainer>
      {isOpening && (
        <OpenCashSessionSheet
          title={t("cashSession.open")}
          branchId={activeBranch.id}
          canSelectBranch={selectedBranchId === null && branches.length > 1}
          onOpened={showOpenedSession}
          onClose={() => setIsOpening(false)}
        />
      )}
    </>
  );
}
