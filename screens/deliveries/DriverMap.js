import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import Banner from "../../components/Banner.js";
import IconButton from "../../components/IconButton.js";
import ListCard from "../../components/ListCard.js";
import MapCard from "../../components/map/MapCard.js";
import TextButton from "../../components/TextButton.js";
import { getCoordinates } from "../../domain/coordinates.js";
import { createMapUrl } from "../../domain/mapLinks.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useSession } from "../../hooks/useSession.js";
import { getBoundingRegion } from "../../utils/mapRegion.js";
import { createBranchMarker, createDeliveryMarker, createDriverMarker } from "./deliveryDisplay.js";
import DriverRow from "./DriverRow.js";
import NoDriverState from "./NoDriverState.js";
import { useOpenUrl } from "./useOpenUrl.js";
import { usePositionDescription } from "./usePositionDescription.js";

/** In a build without maps, a driver's row opens their position in the phone's maps app. */
export default function DriverMap({ drivers, deliveries }) {
  const { t } = useTranslation();
  const { map } = useDevice();
  const { height } = useWindowDimensions();
  const { branches, activeBranch } = useSession();
  const openUrl = useOpenUrl();
  const describePosition = usePositionDescription();
  const markers = [
    ...deliveries.data.filter(getCoordinates).map(createDeliveryMarker),
    ...drivers
      .filter((driver) => driver.position)
      .map((driver) => createDriverMarker(driver, describePosition(driver.position))),
  ];
  const fullRegion = getBoundingRegion([...markers, activeBranch].filter(getCoordinates));
  const [region, setRegion] = useState(fullRegion);

  function showPosition(position) {
    if (map.isAvailable) setRegion(getBoundingRegion([position]));
    else openUrl(createMapUrl(position));
  }

  if (drivers.length === 0) return <NoDriverState />;

  return (
    <>
      <MapCard
        height={Math.round(height / 2)}
        region={region}
        markers={[...branches.filter(getCoordinates).map(createBranchMarker), ...markers]}
        action={
          <IconButton
            icon="expand-outline"
            label={t("drivers.fitMap")}
            onPress={() => setRegion(fullRegion)}
          />
        }
      />
      {map.isAvailable && deliveries.hasMore && (
        <TextButton label={t("drivers.loadMoreMarkers")} onPress={deliveries.loadMore} />
      )}

      {!map.isAvailable && <Banner icon="map-outline" message={t("drivers.openPositionHint")} />}
      <ListCard>
        {drivers.map((driver) => (
          <DriverRow
            key={driver.id}
            driver={driver}
            onPress={driver.position && (() => showPosition(driver.position))}
          />
        ))}
      </ListCard>
    </>
  );
}
