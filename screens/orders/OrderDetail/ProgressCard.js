import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Avatar from "../../../components/Avatar.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import Row from "../../../components/Row.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import TextButton from "../../../components/TextButton.js";
import Touchable from "../../../components/Touchable.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";
import { spacing } from "../../../theme/index.js";
import OrderQrCode from "../OrderQrCode.js";
import { useOrderTiming } from "../useOrderTiming.js";
import ProgressSteps from "./ProgressSteps.js";
import Timeline from "./Timeline.js";
import WorkCreditList from "./WorkCreditList.js";

export default function ProgressCard({ order, payments = [] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(order.branchId).timeZone);
  const timing = useOrderTiming(order, "weekdayDateTime");
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const { staffName, at } = order.timeline[order.status];

  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <Avatar name={order.customerName} />
        <Column fill>
          <Text variant="section">{order.customerName}</Text>
          <Text
            variant={timing.tone === "secondary" ? "caption" : "captionStrong"}
            tone={timing.tone}
          >
            {timing.text}
          </Text>
        </Column>
        <Touchable
          aria-label={t("orders.detail.enlargeQrCode")}
          onPress={() => setSheetName("qrCode")}
        >
          <OrderQrCode orderId={order.id} code={order.code} size={46} />
        </Touchable>
      </Row>
      <ProgressSteps order={order} />
      <Row>
        <Column fill>
          <Text variant="caption" tone="secondary">
            <Text variant="captionStrong">{t(`orderStatuses.${order.status}`)}</Text>
            {` · ${staffName}, ${formatDate(at, "dayMonthTime")}`}
          </Text>
        </Column>
        <TextButton
          label={t("orderDetail.history")}
          onPress={() => setSheetName("history")}
          style={styles.historyButton}
        />
      </Row>
      {sheetName === "history" && (
        <Sheet title={t("orderDetail.historyTitle", { code: order.code })} onClose={closeSheet}>
          <Timeline order={order} payments={payments} />
          <WorkCreditList order={order} />
        </Sheet>
      )}
      {sheetName === "qrCode" && (
        <Sheet title={order.code} onClose={closeSheet}>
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
  historyButton: { marginVertical: -spacing.md },
  enlargedQrCode: { paddingVertical: spacing.gutter },
});
