import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import MapCard from "../../components/map/MapCard.js";
import { getCoordinates } from "../../domain/coordinates.js";
import { DRIVER_STATUSES } from "../../domain/deliveries/delivery.js";
import { useDrivers } from "../../hooks/deliveries/useDrivers.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { getBoundingRegion, isInRegion } from "../../utils/mapRegion.js";
import { createBranchMarker, createDeliveryMarker, createDriverMarker } from "./deliveryDisplay.js";
import DriverRow from "./DriverRow.js";
import { usePositionDescription } from "./usePositionDescription.js";

export default function DeliveryTracking({ delivery }) {
  const { t } = useTranslation();
  const { status, driverId, driverName, statusChangedAt } = delivery;
  const branch = useSession().getBranch(delivery.branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const describePosition = usePositionDescription();
  const drivers = useDrivers().data ?? [];
  const driver = DRIVER_STATUSES.includes(status)
    ? drivers.find(({ id }) => id === driverId)
    : null;
  const markers = [
    createBranchMarker(branch),
    createDeliveryMarker(delivery),
    ...(driver?.position ? [createDriverMarker(driver, describePosition(driver.position))] : []),
  ].filter(getCoordinates);
  const hasMap = markers.some(({ id }) => id !== branch.id);
  // A new region moves the map, so it changes only when a marker would be out of frame.
  const [region, setRegion] = useState(null);
  if (markers.some((marker) => !region || !isInRegion(marker, region))) {
    setRegion(getBoundingRegion(markers));
  }

  return (
    <>
      {hasMap && <MapCard region={region} markers={markers} />}
      <Card>
        {driver ? (
          <DriverRow driver={driver} />
        ) : (
          <DetailRow label={t("roles.driver")} value={driverName ?? t("deliveries.noDriver")} />
        )}
        <DetailRow
          label={t("deliveries.statusChangedAt")}
          value={formatDate(statusChangedAt, "dayMonthTime")}
        />
      </Card>
    </>
  );
}
