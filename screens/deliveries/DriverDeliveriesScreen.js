import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptySection from "../../components/EmptySection.js";
import EmptyState from "../../components/EmptyState.js";
import ErrorText from "../../components/ErrorText.js";
import ListCard from "../../components/ListCard.js";
import QueryView from "../../components/QueryView.js";
import PendingSaveList from "../../components/saves/PendingSaveList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { getBusinessDate } from "../../domain/businessDate.js";
import { sortDriverDeliveries } from "../../domain/deliveries/delivery.js";
import { useOwnAttemptsToday, useOwnOpenDeliveries } from "../../hooks/deliveries/useDeliveries.js";
import { useBlockTapsOnRowMove } from "../../hooks/useBlockTapsOnRowMove.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import CompleteDeliverySheet from "./CompleteDeliverySheet.js";
import OwnHeldCashCard from "./driverCash/OwnHeldCashCard.js";
import DriverDeliveryCard from "./DriverDeliveryCard.js";
import DutyCard from "./DutyCard.js";
import FailDeliverySheet from "./FailDeliverySheet.js";
import OwnAttemptRow from "./OwnAttemptRow.js";

export default function DriverDeliveriesScreen() {
  const { t } = useTranslation();
  const today = getBusinessDate(useNow(), useSession().activeBranch.timeZone);
  const openDeliveries = useOwnOpenDeliveries();
  const attempts = useOwnAttemptsToday();
  const deliveries = sortDriverDeliveries(openDeliveries.data ?? [], today);
  const hasAttempts = attempts.data?.length > 0;
  const EmptyView = hasAttempts ? EmptySection : EmptyState;
  // The screen holds the sheet, because its save removes the card before the answer arrives.
  const [sheet, setSheet] = useState(null);
  useBlockTapsOnRowMove(deliveries.map(({ id }) => id));

  return (
    <ScreenContainer title={t("tabs.DriverDeliveries")}>
      <PendingSaveList />
      <DutyCard
        openCount={openDeliveries.data?.length}
        doneCount={attempts.data?.filter(({ outcome }) => outcome === "done").length}
      />
      <QueryView
        result={openDeliveries}
        skeletonHeights={[240, 240]}
        emptyState={
          <EmptyView
            illustration="scooter"
            title={t("drivers.noDeliveriesTitle")}
            hint={t("drivers.noDeliveriesHint")}
          />
        }
      >
        {() =>
          deliveries.map((delivery, index) => (
            <DriverDeliveryCard
              key={delivery.id}
              delivery={delivery}
              isNext={index === 0}
              onComplete={() => setSheet({ Sheet: CompleteDeliverySheet, delivery })}
              onFail={() => setSheet({ Sheet: FailDeliverySheet, delivery })}
            />
          ))
        }
      </QueryView>
      <OwnHeldCashCard />
      <ErrorText error={attempts.error} />
      {hasAttempts && (
        <>
          <SectionHeader title={t("drivers.finishedToday")} />
          <ListCard>
            {attempts.data.map((attempt) => (
              <OwnAttemptRow key={attempt.id} attempt={attempt} />
            ))}
          </ListCard>
        </>
      )}
      {sheet && (
        <sheet.Sheet
          delivery={deliveries.find(({ id }) => id === sheet.delivery.id) ?? sheet.delivery}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenContainer>
  );
}
