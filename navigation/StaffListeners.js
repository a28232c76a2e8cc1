import { useTranslation } from "react-i18next";
import ErrorBoundary from "../components/errorBoundaries/ErrorBoundary.js";
import {
  useDriverNotifications,
  useFailureNotifications,
} from "../hooks/deliveries/useDeliveryNotifications.js";
import { usePositionSharing } from "../hooks/deliveries/usePositionSharing.js";
import { useRecoveredCheckouts } from "../hooks/marketplace/useCart.js";
import { usePendingSaveChecks } from "../hooks/saves/usePendingSaves.js";
import { useIncomingTransfers } from "../hooks/transfers/useTransfers.js";
import { useNewRecordNotification } from "../hooks/useNewRecordNotification.js";
import { useSession } from "../hooks/useSession.js";
import SaleListener from "../screens/marketplace/SaleListener.js";
import PointOfSaleListeners from "../screens/orders/NewOrder/PointOfSaleListeners.js";
import CourseNoticeListener from "../screens/training/CourseNoticeListener.js";

function DriverListener() {
  usePositionSharing();
  useDriverNotifications();
  return null;
}

function FailureListener() {
  useFailureNotifications();
  return null;
}

// The query has a limit, so receiving one transfer can bring an older one into the result.
function isSentAfter(transfer, previousTransfers) {
  return previousTransfers.every(({ sentAt }) => sentAt < transfer.sentAt);
}

function TransferListener() {
  const { t } = useTranslation();
  const { activeBranch, getBranch } = useSession();

  function describeTransfer({ fromBranchId, orderCode, customerName }) {
    return {
      title: t("notifications.transfer", { branch: getBranch(fromBranchId).name }),
      body: `${orderCode} · ${customerName}`,
    };
  }

  useNewRecordNotification(useIncomingTransfers(activeBranch.id), describeTransfer, isSentAfter);
  return null;
}

/** The subscriptions that run on every screen. */
export default function StaffListeners() {
  const { staff, selectedBranchId } = useSession();
  usePendingSaveChecks();
  useRecoveredCheckouts();
  return (
    <ErrorBoundary source="app" sourceName="StaffListeners" renderFallback={() => null}>
      {staff.role === "driver" ? <DriverListener /> : <TransferListener />}
      <FailureListener key={selectedBranchId} />
      <PointOfSaleListeners />
      <SaleListener />
      <CourseNoticeListener />
    </ErrorBoundary>
  );
}
