import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import { DELIVERY_KINDS } from "../../../domain/deliveries/delivery.js";
import DeliveryRequestSheet from "../../deliveries/DeliveryRequestSheet.js";

export default function DeliveryOption({ customer, request, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const summary = DELIVERY_KINDS.filter((kind) => request?.[kind])
    .map((kind) => t(`orders.delivery.${kind}`))
    .join(" · ");

  return (
    <>
      <ListRow
        leading={<IconTile icon="bicycle-outline" tone="success" />}
        title={t("orders.delivery.title")}
        subtitle={summary || t("orders.delivery.none")}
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
