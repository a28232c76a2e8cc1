import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import ErrorText from "../../components/ErrorText.js";
import ListCard from "../../components/ListCard.js";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { sortDriverDeliveries } from "../../domain/deliveries/delivery.js";
import {
  useOwnDeliveriesFinishedToday,
  useOwnOpenDeliveries,
} from "../../hooks/deliveries/useDeliveries.js";
import DriverDeliveryCard from "./DriverDeliveryCard.js";
import DutyCard from "./DutyCard.js";
import FinishedDeliveryRow from "./FinishedDeliveryRow.js";

export default function DriverDeliveriesScreen() {
  const { t } = useTranslation();
  const openDeliveries = useOwnOpenDeliveries();
  const finishedDeliveries = useOwnDeliveriesFinishedToday();

  return (
    <ScreenContainer title={t("tabs.DriverDeliveries")}>
      <DutyCard
        openCount={openDeliveries.data?.length}
        doneCount={finishedDeliveries.data?.filter(({ status }) => status === "done").length}
      />
      <QueryView
        result={openDeliveries}
        skeletonHeights={[240, 240]}
        emptyState={
          <EmptyState
            illustration="scooter"
            title={t("drivers.noDeliveriesTitle")}
            hint={t("drivers.noDeliveriesHint")}
          />
        }
      >
        {(deliveries) =>
          sortDriverDeliveries(deliveries).map((delivery) => (
            <DriverDeliveryCard key={delivery.id} delivery={delivery} />
          ))
        }
      </QueryView>
      <ErrorText error={finishedDeliveries.error} />
      {finishedDeliveries.data?.length > 0 && (
        <>
          <SectionHeader title={t("drivers.finishedToday")} />
          <ListCard>
            {finishedDeliveries.data.map((delivery) => (
              <FinishedDeliveryRow key={delivery.id} delivery={delivery} />
            ))}
          </ListCard>
        </>
      )}
    </ScreenContainer>
  );
}
