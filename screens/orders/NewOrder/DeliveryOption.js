import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DELIVERY_KINDS } from "../../../domain/deliveries/delivery.js";
import { getDefaultDestination } from "../../../domain/deliveries/lastDestination.js";
import DeliveryRequestSheet from "../../deliveries/DeliveryRequestSheet.js";
import OptionTile from "./OptionTile.js";

/** With the route parameter `isPickup`, its sheet starts open. */
export default function DeliveryOption({ customer, branch, request, feeIdr, onChange }) {
  const { t } = useTranslation();
  const isPickup = Boolean(useRoute().params?.isPickup);
  const [isOpen, setIsOpen] = useState(isPickup);
  const summary = DELIVERY_KINDS.filter((kind) => request?.[kind])
    .map((kind) => t(`orders.delivery.${kind}`))
    .join(" · ");

  return (
    <>
      <OptionTile
        icon="bicycle-outline"
        title={request?.pickup ? t("deliveries.kinds.pickup") : t("orders.form.options.delivery")}
        accessibilityLabel={t("orders.delivery.title")}
        summary={summary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeliveryRequestSheet
          value={request}
          feeIdr={feeIdr}
          defaultDestination={getDefaultDestination(customer)}
          defaultSelection={isPickup ? "both" : "dropoff"}
          timeZone={branch.timeZone}
          onChange={(deliveryRequest, deliveryFeeIdr) =>
            onChange({ deliveryRequest, deliveryFeeIdr })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
