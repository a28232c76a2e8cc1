import { useState } from "react";
import { useTranslation } from "react-i18next";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import BatchScanner from "./BatchScanner.js";
import OrderScanner from "./OrderScanner.js";

export default function ScannerScreen({ navigation }) {
  const { t } = useTranslation();
  const [isBatch, setIsBatch] = useState(false);
  const modeOptions = [
    { value: false, label: t("scanner.modes.single") },
    { value: true, label: t("scanner.modes.batch") },
  ];

  function openOrder(order) {
    // A second code in the viewfinder resolves after the first one has opened.
    if (navigation.isFocused()) navigation.navigate("OrderDetail", { orderId: order.id });
  }

  return (
    <ScreenContainer
      title={t("scanner.title")}
      toolbar={<SegmentedControl options={modeOptions} value={isBatch} onChange={setIsBatch} />}
    >
      {isBatch ? <BatchScanner /> : <OrderScanner allowsCache onOrder={openOrder} />}
    </ScreenContainer>
  );
}
