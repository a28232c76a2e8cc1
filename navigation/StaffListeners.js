import { useTranslation } from "react-i18next";
import { useOwnOpenDeliveries } from "../hooks/useDeliveries.js";
import { useNewRecordNotification } from "../hooks/useNewRecordNotification.js";
import { usePositionSharing } from "../hooks/usePositionSharing.js";
import { useSession } from "../hooks/useSession.js";
import { usePendingTransfers } from "../hooks/useTransfers.js";

function DriverListener() {
  const { t } = useTranslation();

  usePositionSharing();
  useNewRecordNotification(useOwnOpenDeliveries(), ({ kind, customerName, address }) => ({
    title: t(`notifications.${kind}`),
    body: `${customerName} · ${address}`,
  }));
  return null;
}

function TransferListener() {
  const { t } = useTranslation();
  const { activeBranch, getBranch } = useSession();
  const transfers = usePendingTransfers({ direction: "incoming", branchId: activeBranch.id });

  useNewRecordNotification(transfers, ({ fromBranchId, orderCode, customerName }) => ({
    title: t("notifications.transfer", { branch: getBranch(fromBranchId).name }),
    body: `${orderCode} · ${customerName}`,
  }));
  return null;
}

/** The subscriptions that run on every screen. */
export default function StaffListeners() {
  const { role } = useSession().staff;
  return role === "driver" ? <DriverListener /> : <TransferListener />;
}
