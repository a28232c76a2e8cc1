import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { cancelDelivery } from "../../data/deliveries/commands.js";
import { canChangeDelivery } from "../../domain/deliveries/delivery.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";
import BalanceBanner from "../payments/BalanceBanner.js";
import AssignDriverSheet from "./AssignDriverSheet.js";
import AttemptList from "./AttemptList.js";
import ContactActions from "./ContactActions.js";
import DeliverySummary from "./DeliverySummary.js";
import DeliveryTracking from "./DeliveryTracking.js";
import DestinationSheet from "./DestinationSheet.js";
import DeliveryCashCard from "./driverCash/DeliveryCashCard.js";

export default function DeliveryDetail({ delivery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canChange = canChangeDelivery(useSession().staff, delivery);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const mutation = useMutation(cancelDelivery, {
    successMessage: t("deliveries.cancelled"),
    onSuccess: closeSheet,
  });
  const { kind, orderId, orderCode, customerName } = delivery;

  return (
    <ScreenContainer
      title={`${t(`deliveries.kinds.${kind}`)} ${orderCode}`}
      footer={
        canChange && (
          <Button
            icon="bicycle-outline"
            variant={delivery.needsDriver ? "primary" : "outline"}
            label={delivery.needsDriver ? t("deliveries.assign") : t("deliveries.reassign")}
            onPress={() => setOpenSheet("assign")}
          />
        )
      }
    >
      <Card>
        <DeliverySummary delivery={delivery} />
        {delivery.status !== "cancelled" && <BalanceBanner balanceIdr={delivery.balanceIdr} />}
        <ContactActions delivery={delivery} />
      </Card>
      {delivery.status === "done" && <DeliveryCashCard delivery={delivery} />}
      <DeliveryTracking delivery={delivery} />
      <AttemptList delivery={delivery} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="receipt-outline" />}
          title={t("deliveries.openOrder")}
          onPress={() => navigation.navigate("OrderDetail", { orderId })}
        />
        {canChange && (
          <ListRow
            leading={<IconTile icon="create-outline" tone="violet" />}
            title={t("deliveries.editAddress")}
            onPress={() => setOpenSheet("destination")}
          />
        )}
        {canChange && (
          <ListRow
            leading={<IconTile icon="close-circle-outline" tone="danger" />}
            title={t("deliveries.cancel")}
            onPress={() => setOpenSheet("cancel")}
          />
        )}
      </ListCard>
      {openSheet === "assign" && <AssignDriverSheet delivery={delivery} onClose={closeSheet} />}
      {openSheet === "destination" && <DestinationSheet delivery={delivery} onClose={closeSheet} />}
      {openSheet === "cancel" && (
        <ConfirmSheet
          isDestructive
          title={t("deliveries.cancelTitle")}
          message={t("deliveries.cancelMessage", { customerName, orderCode })}
          confirmLabel={t("deliveries.cancel")}
          cancelLabel={t("deliveries.keep")}
          mutation={mutation}
          onConfirm={() => mutation.run({ deliveryId: delivery.id })}
          onClose={closeSheet}
        />
      )}
    </ScreenContainer>
  );
}
