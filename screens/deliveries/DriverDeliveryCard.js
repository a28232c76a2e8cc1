import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Divider from "../../components/Divider.js";
import ErrorText from "../../components/ErrorText.js";
import ReasonSheet from "../../components/ReasonSheet.js";
import Row from "../../components/Row.js";
import SaveButton from "../../components/SaveButton.js";
import { setDeliveryStatus } from "../../data/deliveries/deliveries.js";
import { isBlockedByOrder } from "../../domain/deliveries/delivery.js";
import { useMutation } from "../../hooks/useMutation.js";
import { showToast } from "../../hooks/useToastStore.js";
import BalanceBanner from "../payments/BalanceBanner.js";
import CompleteDeliverySheet from "./CompleteDeliverySheet.js";
import ContactActions from "./ContactActions.js";
import DeliverySummary from "./DeliverySummary.js";

export default function DriverDeliveryCard({ delivery }) {
  const { t } = useTranslation();
  const { id: deliveryId, kind, customerName, balanceIdr } = delivery;
  const [statusToConfirm, setStatusToConfirm] = useState(null);
  const closeSheet = () => setStatusToConfirm(null);
  const mutation = useMutation(setDeliveryStatus, {
    onSuccess(result, { status }) {
      closeSheet();
      showToast(t(`drivers.statusToasts.${status}`));
    },
  });
  const nextAction =
    delivery.status === "assigned"
      ? {
          icon: "bicycle",
          label: t("drivers.depart"),
          onPress: () => mutation.run({ deliveryId, status: "en_route" }),
        }
      : {
          icon: "checkmark-circle",
          label: t(`deliveries.done.${kind}`),
          onPress: () => setStatusToConfirm("done"),
        };

  return (
    <Card>
      <DeliverySummary delivery={delivery} />
      <BalanceBanner balanceIdr={balanceIdr} />
      <ContactActions delivery={delivery} />
      <Divider />
      <ErrorText error={mutation.error} />
      <Row>
        <Button
          variant="dangerTonal"
          label={t("drivers.fail")}
          onPress={() => setStatusToConfirm("failed")}
        />
        <SaveButton
          fill
          mutation={mutation}
          disabled={isBlockedByOrder(delivery)}
          {...nextAction}
        />
      </Row>
      {statusToConfirm === "done" && (
        <CompleteDeliverySheet
          delivery={delivery}
          mutation={mutation}
          onConfirm={() => mutation.run({ deliveryId, status: "done" })}
          onClose={closeSheet}
        />
      )}
      {statusToConfirm === "failed" && (
        <ReasonSheet
          title={t("drivers.failTitle")}
          message={t("drivers.failMessage", { customerName })}
          confirmLabel={t("drivers.confirmFailure")}
          mutation={mutation}
          onConfirm={(reason) => mutation.run({ deliveryId, status: "failed", reason })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
