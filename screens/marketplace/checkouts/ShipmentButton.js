import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import ShipmentSheet from "./ShipmentSheet.js";

export default function ShipmentButton({ checkout }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant={checkout.awaitsShipment ? "primary" : "outline"}
        icon="cube-outline"
        label={checkout.shipment ? t("fulfillment.editShipment") : t("fulfillment.ship")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShipmentSheet checkout={checkout} onClose={() => setIsOpen(false)} />}
    </>
  );
}
