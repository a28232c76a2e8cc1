import { useState } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { useBranchDeliveries } from "../../hooks/deliveries/useDeliveries.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useSession } from "../../hooks/useSession.js";
import DeliveryHistoryList from "./DeliveryHistoryList.js";
import DispatchList from "./DispatchList.js";
import DriverOverview from "./DriverOverview.js";

export default function DeliveryListScreen({ navigation }) {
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
      footer={
        section === "open" && (
          <Row align="stretch">
            <Button
              fill
              variant="outline"
              label={t("driverCash.title")}
              onPress={() => navigation.navigate("DriverCash")}
            />
            <Button
              fill
              icon="add"
              label={t("deliveries.newPickup")}
              onPress={() => navigation.navigate("NewOrder", { isPickup: true })}
            />
          </Row>
        )
      }
    >
      {section === "open" && <DispatchList deliveries={deliveries} />}
      {section === "drivers" && <DriverOverview key={selectedBranchId} deliveries={deliveries} />}
      {section === "closed" && <DeliveryHistoryList deliveries={deliveries} />}
    </ScreenContainer>
  );
}
