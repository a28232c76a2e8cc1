import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Divider from "../../components/Divider.js";
import Icon from "../../components/Icon.js";
import IconTile from "../../components/IconTile.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { formatTimeOfDay } from "../../domain/branches/openingHours.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { spacing } from "../../theme/index.js";

function BranchDetail({ icon, text }) {
  return (
    <Row gap={spacing.xs}>
      <Icon name={icon} size={14} tone="secondary" />
      <Text variant="caption">{text}</Text>
    </Row>
  );
}

export default function BranchCard({ branch, onPress }) {
  const { t } = useTranslation();
  const { id, name, address, codePrefix, timeZone, lat, geofenceM, phone, openingHours, qris } =
    branch;
  const hoursText = openingHours
    ? `${formatTimeOfDay(openingHours.opensAt)}–${formatTimeOfDay(openingHours.closesAt)} ${timeZone}`
    : timeZone;

  return (
    <Card onPress={() => onPress(id)}>
      <Row gap={spacing.md}>
        <IconTile icon="storefront-outline" size={48} />
        <Column fill>
          <Text variant="section">{name}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {address || t("branches.noAddress")}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Row>
      <Divider />
      <Row wrap style={styles.details}>
        <BranchDetail icon="time-outline" text={hoursText} />
        {phone && <BranchDetail icon="call-outline" text={formatPhoneNumber(phone)} />}
      </Row>
      <Row wrap gap={6}>
        <StatusBadge tone="violet" icon="receipt-outline" label={codePrefix} />
        {qris && (
          <StatusBadge tone="success" icon="qr-code-outline" label={t("paymentMethods.qris")} />
        )}
        {lat === null ? (
          <StatusBadge
            tone="warning"
            icon="alert-circle-outline"
            label={t("branches.noLocation")}
          />
        ) : (
          <StatusBadge
            tone="success"
            icon="location-outline"
            label={t("branches.geofenceBadge", { geofenceM })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.md, rowGap: spacing.xs },
});
