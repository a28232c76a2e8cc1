import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DELIVERY_KINDS } from "../../../domain/deliveries/delivery.js";
import DeliveryRequestSheet from "../../deliveries/DeliveryRequestSheet.js";
import OptionTile from "./OptionTile.js";

export default function DeliveryOption({ customer, request, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const summary = DELIVERY_KINDS.filter((kind) => request?.[kind])
    .map((kind) => t(`orders.delivery.${kind}`))
    .join(" · ");

  return (
    <>
      <OptionTile
        icon="bicycle-outline"
        title={t("orders.form.options.delivery")}
        accessibilityLabel={t("orders.delivery.title")}
        summary={summary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeliveryRequestSheet
          value={request}
          defaultAddress={customer.address}
          onChange={(deliveryRequest) => onChange({ deliveryRequest })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
