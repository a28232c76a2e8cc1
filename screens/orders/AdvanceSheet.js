import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import QueryView from "../../components/QueryView.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { listCompletedStages, WORK_STAGES } from "../../domain/orders/workCredits.js";
import { useWorkers } from "../../hooks/orders/useWorkers.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useSession } from "../../hooks/useSession.js";
import { getAdvanceLabel } from "../../utils/orderDisplay.js";
import OrderSubjectCard from "./OrderSubjectCard.js";
import WorkerPicker from "./WorkerPicker.js";

/**
 * Asks who did each stage that `orders` complete, and calls `onConfirm(workerIds)`. A stage starts
 * on the user, unless it has a piece rate. Without `targetStatus`, each order takes its next step.
 */
export default function AdvanceSheet({ orders, targetStatus, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { staff, business } = useSession();
  const isOnline = useIsOnline();
  const [{ branchId }] = orders;
  const workers = useWorkers(
    orders.every((order) => order.branchId === branchId) ? branchId : null,
  );
  const [workerIds, setWorkerIds] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const stages = WORK_STAGES.filter((stage) =>
    orders.some((order) => listCompletedStages(order, targetStatus).includes(stage)),
  );
  const worksAlone = workers.data?.length === 1;

  function getWorkerId(stage) {
    const requiresChoice = business.pieceRateStages.includes(stage) && !worksAlone;
    return workerIds[stage] ?? (requiresChoice ? null : staff.id);
  }

  function submitWorkers() {
    setIsSubmitted(true);
    if (stages.every(getWorkerId)) onConfirm(workerIds);
  }

  function renderPickers() {
    if (worksAlone) {
      return !targetStatus && <Text tone="secondary">{t("orderWork.noColleagues")}</Text>;
    }
    return stages.map((stage) => (
      <WorkerPicker
        key={stage}
        label={t(`orderWork.workerOf.${stage}`)}
        workers={workers.data}
        value={getWorkerId(stage)}
        error={isSubmitted && !getWorkerId(stage) && { code: "order/worker-required" }}
        onChange={(workerId) => setWorkerIds({ ...workerIds, [stage]: workerId })}
      />
    ));
  }

  return (
    <Sheet
      title={targetStatus ? t("orderWork.jumpTitle") : t("orderWork.workerTitle")}
      onClose={onClose}
      footer={
        <Button
          label={targetStatus ? t(`orders.advanceTo.${targetStatus}`) : getAdvanceLabel(t, orders)}
          disabled={!isOnline}
          onPress={submitWorkers}
        />
      }
    >
      <OfflineBanner />
      {orders.length === 1 ? (
        <OrderSubjectCard order={orders[0]} />
      ) : (
        <Text variant="bodyStrong">{orders.map(({ code }) => code).join(", ")}</Text>
      )}
      {targetStatus && <Text tone="secondary">{t("orderWork.jumpMessage")}</Text>}
      <QueryView result={workers} skeletonHeights={stages.map(() => 66)}>
        {renderPickers}
      </QueryView>
    </Sheet>
  );
}
