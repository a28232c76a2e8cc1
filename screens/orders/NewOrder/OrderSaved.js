import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import Divider from "../../../components/Divider.js";
import QueryView from "../../../components/QueryView.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SuccessHeader from "../../../components/SuccessHeader.js";
import Text from "../../../components/Text.js";
import { useOrder } from "../../../hooks/orders/useOrders.js";
import { useOrderPayments } from "../../../hooks/payments/useOrderPayments.js";
import { spacing } from "../../../theme/index.js";
import ChangeBanner from "../../payments/ChangeBanner.js";
import OrderQrCode from "../OrderQrCode.js";
import SaveStatusBanner from "../SaveStatusBanner.js";
import SavedOrderActions from "./SavedOrderActions.js";
import SavedOrderSummary from "./SavedOrderSummary.js";

export default function OrderSaved({ submission: { savedOrder, addPhotos, createDeliveries } }) {
  const { t } = useTranslation();
  const { orderId, code, changeIdr, photos, deliveryRequest } = savedOrder;
  const order = useOrder(orderId);
  const payments = useOrderPayments(orderId);
  const hasUnsavedChanges = [addPhotos, createDeliveries].some(
    ({ isPending, error }) => isPending || error,
  );

  return (
    <ScreenContainer
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<SavedOrderActions orderId={orderId} order={order.data} />}
    >
      <SuccessHeader title={t("orders.saved.title")} />
      <ChangeBanner changeIdr={changeIdr} />
      <SaveStatusBanner
        mutation={addPhotos}
        pendingTitle={t("orders.photos.saving")}
        errorTitle={t("orders.photos.failed")}
        onRetry={() => addPhotos.run({ orderId, photos })}
      />
      <SaveStatusBanner
        mutation={createDeliveries}
        pendingTitle={t("orders.saved.deliverySaving")}
        errorTitle={t("orders.saved.deliveryFailed")}
        onRetry={() => createDeliveries.run({ orderId, request: deliveryRequest })}
      />
      <Card>
        <Column align="center" gap={spacing.sm} style={styles.code}>
          <OrderQrCode orderId={orderId} code={code} size={128} />
          <Text variant="title">{code}</Text>
        </Column>
        <Divider isDashed />
        <QueryView result={order} skeletonHeights={[156]}>
          {(record) => <SavedOrderSummary order={record} payment={payments.data?.[0]} />}
        </QueryView>
      </Card>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  code: { paddingTop: spacing.sm },
});
