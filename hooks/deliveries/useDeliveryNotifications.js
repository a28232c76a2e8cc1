import { useTranslation } from "react-i18next";
import { getFailureReason } from "../../domain/deliveries/attempts.js";
import { hasSameDestination } from "../../domain/deliveries/delivery.js";
import { useNewRecordNotification } from "../useNewRecordNotification.js";
import {
  useLatestFailedDeliveries,
  useOwnAttemptsToday,
  useOwnOpenDeliveries,
} from "./useDeliveries.js";

function isReaddressed(delivery, previousDeliveries) {
  return previousDeliveries.some(
    (previous) => previous.id === delivery.id && !hasSameDestination(previous, delivery),
  );
}

function isNewWithdrawal({ id, outcome }, previousAttempts) {
  return (
    ["cancelled", "reassigned"].includes(outcome) &&
    previousAttempts.every((attempt) => attempt.id !== id)
  );
}

/** Announces a delivery that is assigned to the driver, readdressed, cancelled or reassigned. */
export function useDriverNotifications() {
  const { t } = useTranslation();
  const openDeliveries = useOwnOpenDeliveries();

  function describeDelivery(eventName, { customerName, address }) {
    return { title: t(`notifications.${eventName}`), body: `${customerName} · ${address}` };
  }

  useNewRecordNotification(openDeliveries, (delivery) => describeDelivery(delivery.kind, delivery));
  useNewRecordNotification(
    openDeliveries,
    (delivery) => describeDelivery("readdressed", delivery),
    isReaddressed,
  );
  useNewRecordNotification(
    useOwnAttemptsToday(),
    ({ outcome, delivery }) => describeDelivery(outcome, delivery),
    isNewWithdrawal,
  );
}

// The query has a limit, so reassigning one failure can bring an older one into the result.
function isLatestFailure(delivery, previousDeliveries) {
  return previousDeliveries.every(
    ({ statusChangedAt }) => statusChangedAt < delivery.statusChangedAt,
  );
}

/** Announces a failed delivery of the selected branch to its cashiers. */
export function useFailureNotifications() {
  const { t } = useTranslation();
  const failedDeliveries = useLatestFailedDeliveries();

  function describeFailure(delivery) {
    return {
      title: t(`notifications.failed.${delivery.kind}`),
      body: `${delivery.customerName} · ${getFailureReason(delivery)}`,
    };
  }

  useNewRecordNotification(failedDeliveries, describeFailure, isLatestFailure);
}
