import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import Divider from "../../../components/Divider.js";
import IconButton from "../../../components/IconButton.js";
import IconTile from "../../../components/IconTile.js";
import Illustration from "../../../components/Illustration.js";
import ListRow from "../../../components/ListRow.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSharing } from "../../../hooks/useSharing.js";
import { STATUS_STYLES } from "./statusStyles.js";

function FulfillmentStep({ stage, date }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Column fill accessible align="center" gap={2}>
      <IconTile icon={STATUS_STYLES[stage].icon} tone={date ? "success" : "neutral"} />
      <Text variant="label" tone={date ? "default" : "secondary"} align="center">
        {t(`checkouts.statuses.${stage}`)}
      </Text>
      <Text variant="caption" tone="secondary" align="center">
        {date ? formatDate(date, "dayMonthTime") : "–"}
      </Text>
    </Column>
  );
}

/** The progress of a paid checkout, and its courier and tracking number. */
export default function FulfillmentCard({ checkout: { payment, shipment, receivedAt } }) {
  const { t } = useTranslation();
  const { copyText } = useSharing();
  const { courier, trackingNumber, shippedAt } = shipment ?? {};

  return (
    <Card>
      <Row align="flex-start">
        <FulfillmentStep stage="paid" date={payment.recordedAt} />
        <FulfillmentStep stage="shipped" date={shippedAt} />
        <FulfillmentStep stage="received" date={receivedAt} />
      </Row>
      {Boolean(courier || trackingNumber) && (
        <>
          <Divider />
          <ListRow
            leading={<Illustration name="truck" />}
            title={trackingNumber || courier}
            subtitle={trackingNumber && courier}
            action={
              trackingNumber !== "" && (
                <IconButton
                  icon="copy-outline"
                  label={t("fulfillment.copyTrackingNumber")}
                  onPress={() => copyText(trackingNumber)}
                />
              )
            }
          />
        </>
      )}
    </Card>
  );
}
