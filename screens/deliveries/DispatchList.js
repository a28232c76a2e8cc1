import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import AssignDriverSheet from "./AssignDriverSheet.js";
import DeliveryCard from "./DeliveryCard.js";

export default function DispatchList({ deliveries }) {
  const { t } = useTranslation();
  const [deliveryToAssign, setDeliveryToAssign] = useState(null);

  return (
    <>
      <PaginatedList
        result={deliveries}
        emptyState={
          <EmptyState
            illustration="scooter"
            title={t("deliveries.emptyTitle")}
            hint={t("deliveries.emptyHint")}
          />
        }
        skeletonHeights={[190, 190, 190]}
        renderItem={({ item }) => <DeliveryCard delivery={item} onAssign={setDeliveryToAssign} />}
      />
      {deliveryToAssign && (
        <AssignDriverSheet delivery={deliveryToAssign} onClose={() => setDeliveryToAssign(null)} />
      )}
    </>
  );
}
