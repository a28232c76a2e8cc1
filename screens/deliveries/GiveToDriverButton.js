import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { canChangeDelivery, isDeliveryOpen } from "../../domain/deliveries/delivery.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { useOrderDeliveries } from "../../hooks/deliveries/useDeliveries.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import { showToast } from "../../hooks/useToastStore.js";
import AssignDriverSheet from "./AssignDriverSheet.js";

/**
 * The alternative to a handover: the order stays ready, and a drop-off without a driver gets one.
 * It is a plain cancel button when only a pickup is open.
 */
export default function GiveToDriverButton({ order, onDone }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const deliveries = useOrderDeliveries(useHasRole(CASHIER_ROLES) ? order.id : null);
  const [isAssigning, setIsAssigning] = useState(false);
  const dropoff = deliveries.data?.filter(isDeliveryOpen).find(({ kind }) => kind === "dropoff");

  function giveToDriver() {
    if (dropoff?.needsDriver && canChangeDelivery(staff, dropoff)) {
      setIsAssigning(true);
      return;
    }
    showToast(t("orderHandover.staysReady", { code: order.code }));
    onDone();
  }

  if (deliveries.data && !dropoff) {
    return <Button variant="outline" label={t("common.cancel")} onPress={onDone} />;
  }

  return (
    <>
      <Button
        variant="outline"
        icon="bicycle-outline"
        label={t("orderHandover.toDriver")}
        disabled={deliveries.isLoading}
        onPress={giveToDriver}
      />
      {isAssigning && <AssignDriverSheet delivery={dropoff} onClose={onDone} />}
    </>
  );
}
