import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
import Icon from "../../components/Icon.js";
import IconTile from "../../components/IconTile.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { getFailureReason } from "../../domain/deliveries/attempts.js";
import { isDeliveryOpen } from "../../domain/deliveries/delivery.js";
import { hasSlotEnded } from "../../domain/deliveries/timeSlot.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";
import { KIND_STYLES } from "./deliveryDisplay.js";
import DeliveryStatusBadge from "./DeliveryStatusBadge.js";
import { useSlotFormatters } from "./useSlotFormatters.js";

function DetailLine({ icon, tone = "secondary", text, lineCount }) {
  if (!text) return null;
  return (
    <Row align="flex-start" gap={6}>
      <Icon name={icon} size={18} tone={tone} />
      <Column fill>
        <Text tone={tone} numberOfLines={lineCount}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

/** `lineCount` truncates the address, the note and the failure reason. */
export default function DeliverySummary({ delivery, lineCount }) {
  const { t } = useTranslation();
  const { selectedBranchId, getBranch } = useSession();
  const { kind, orderCode, orderState, branchId, orderBranchId, address, note, slot } = delivery;
  const { timeZone } = getBranch(branchId);
  const now = useNow();
  const { formatSlot } = useSlotFormatters(now, timeZone);
  const isOpen = isDeliveryOpen(delivery);
  const isOpenDropoff = isOpen && kind === "dropoff";
  const isLate = isOpen && slot !== null && hasSlotEnded(slot, now, timeZone);
  const captionParts = [
    t(`deliveries.kinds.${kind}`),
    orderCode,
    branchId !== selectedBranchId && getBranch(branchId).name,
  ];

  return (
    <Column gap={spacing.sm}>
      <Row gap={10}>
        <IconTile {...KIND_STYLES[kind]} />
        <Column fill>
          <Text variant="section" numberOfLines={2}>
            {delivery.customerName}
          </Text>
          <Text variant="caption" tone="secondary">
            {captionParts.filter(Boolean).join(" · ")}
          </Text>
        </Column>
      </Row>
      <Row wrap gap={6}>
        <DeliveryStatusBadge delivery={delivery} />
        {isOpenDropoff && (
          <StatusBadge
            tone={orderState === "ready" ? "success" : "neutral"}
            label={t(`deliveries.orderStates.${orderState}`)}
          />
        )}
        {isLate && <StatusBadge tone="danger" label={t("deliveries.late")} />}
      </Row>
      <DetailLine
        icon="time-outline"
        tone={isLate ? "danger" : "primary"}
        text={slot && formatSlot(slot)}
      />
      {isOpenDropoff && orderBranchId !== branchId && (
        <DetailLine
          icon="storefront-outline"
          tone="warning"
          text={t("deliveries.atOtherBranch", { name: getBranch(orderBranchId).name })}
        />
      )}
      <DetailLine icon="location-outline" tone="default" text={address} lineCount={lineCount} />
      <DetailLine icon="chatbubble-ellipses-outline" text={note} lineCount={lineCount} />
      <DetailLine
        icon="alert-circle-outline"
        tone="danger"
        text={getFailureReason(delivery)}
        lineCount={lineCount}
      />
    </Column>
  );
}
