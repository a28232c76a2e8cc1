import { useState } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { useBranchDeliveries } from "../../hooks/deliveries/useDeliveries.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useSession } from "../../hooks/useSession.js";
import DispatchList from "./DispatchList.js";
import DriverOverview from "./DriverOverview.js";

export default function DeliveryListScreen() {
  const { t } = useTranslation();
  const { map } = useDevice();
  const { selectedBranchId } = useSession();
  const [section, setSection] = useState("open");
  const isOpen = section !== "closed";
  const deliveries = useBranchDeliveries({ branchId: selectedBranchId, isOpen });
  const sectionOptions = [
    { value: "open", label: t("deliveries.open") },
    { value: "drivers", label: map.isAvailable ? t("drivers.map") : t("drivers.title") },
    { value: "closed", label: t("deliveries.closed") },
  ];

  return (
    <ScreenContainer
      title={t("deliveries.title")}
      isScrollable={section === "drivers"}
      headerActions={<BranchPicker allowsAll />}
      toolbar={<SegmentedControl options={sectionOptions} value={section} onChange={setSection} />}
    >
      {section === "drivers" ? (
        <DriverOverview key={selectedBranchId} deliveries={deliveries} />
      ) : (
        <DispatchList key={section} deliveries={deliveries} isOpen={isOpen} />
      )}
    </ScreenContainer>
  );
}
