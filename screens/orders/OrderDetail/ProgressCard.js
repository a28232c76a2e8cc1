import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Avatar from "../../../components/Avatar.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import Row from "../../../components/Row.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import Touchable from "../../../components/Touchable.js";
import { getStatusSequence } from "../../../domain/orders/orderStatus.js";
import { colors, radii, spacing } from "../../../theme/index.js";
import OrderQrCode from "../OrderQrCode.js";
import OrderTiming from "../OrderTiming.js";
import Timeline from "./Timeline.js";

export default function ProgressCard({ order, payments = [] }) {
  const { t } = useTranslation();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <Avatar name={order.customerName} />
        <Column fill gap={2}>
          <Text variant="section">{order.customerName}</Text>
          <OrderTiming order={order} />
        </Column>
        <Touchable
          aria-label={t("orders.detail.enlargeQrCode")}
          onPress={() => setIsQrCodeOpen(true)}
        >
          <OrderQrCode orderId={order.id} code={order.code} size={46} />
        </Touchable>
      </Row>
      <Row aria-hidden gap={spacing.xs}>
        {getStatusSequence(order).map((status) => (
          <View key={status} style={[styles.segment, status in order.timeline && styles.reached]} />
        ))}
      </Row>
      <Timeline order={order} payments={payments} />
      {isQrCodeOpen && (
        <Sheet title={order.code} onClose={() => setIsQrCodeOpen(false)}>
          <Column align="center" gap={spacing.lg} style={styles.enlargedQrCode}>
            <OrderQrCode orderId={order.id} code={order.code} size={220} />
            <Text variant="section" align="center">
              {order.customerName}
            </Text>
          </Column>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  segment: { flex: 1, height: 6, backgroundColor: colors.border, borderRadius: radii.pill },
  reached: { backgroundColor: colors.primary },
  enlargedQrCode: { paddingVertical: spacing.gutter },
});
