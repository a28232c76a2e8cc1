import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import Divider from "../../../components/Divider.js";
import QueryView from "../../../components/QueryView.js";
import FollowUpNotice from "../../../components/saves/FollowUpNotice.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SuccessHeader from "../../../components/SuccessHeader.js";
import Text from "../../../components/Text.js";
import { useOrder } from "../../../hooks/orders/useOrders.js";
import { useOrderPayments } from "../../../hooks/payments/useOrderPayments.js";
import { useFollowUps } from "../../../hooks/saves/usePendingSaves.js";
import { spacing } from "../../../theme/index.js";
import ChangeBanner from "../../payments/ChangeBanner.js";
import SurplusBanner from "../../prepaid/order/SurplusBanner.js";
import OrderQrCode from "../OrderQrCode.js";
import SavedOrderActions from "./SavedOrderActions.js";
import SavedOrderSummary from "./SavedOrderSummary.js";

export default function OrderSaved({ savedOrder: { orderId, code, changeIdr, surplusIdr } }) {
  const { t } = useTranslation();
  const order = useOrder(orderId);
  const payments = useOrderPayments(orderId);
  const followUps = useFollowUps().filter(({ input }) => input.orderId === orderId);

  return (
    <ScreenContainer footer={<SavedOrderActions orderId={orderId} order={order.data} />}>
      <SuccessHeader title={t("orders.saved.title")} />
      <ChangeBanner changeIdr={changeIdr} />
      <SurplusBanner surplusIdr={surplusIdr} />
      {followUps.map((followUp) => (
        <FollowUpNotice key={followUp.id} followUp={followUp} />
      ))}
      <Card>
        <Column align="center" gap={spacing.sm} style={styles.code}>
          <OrderQrCode orderId={orderId} code={code} size={128} />
          <Text variant="title">{code}</Text>
        </Column>
        <Divider isDashed />
        <QueryView result={order} skeletonHeights={[156]}>
          {(record) => <SavedOrderSummary order={record} payments={payments.data ?? []} />}
        </QueryView>
      </Card>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  code: { paddingTop: spacing.sm },
});
