import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import HeroCard from "../../../components/HeroCard.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import StatusBadge from "../../../components/StatusBadge.js";
import Text from "../../../components/Text.js";
import { getCheckoutStage } from "../../../domain/marketplace/fulfillment.js";
import { formatRupiah } from "../../../domain/money.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSharing } from "../../../hooks/useSharing.js";
import { STATUS_STYLES } from "./statusStyles.js";

export default function CheckoutHero({ checkout, party }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { copyText } = useSharing();
  const { buyerName, sellerName, gatewayOrderId } = checkout;
  const stage = getCheckoutStage(checkout);

  return (
    <HeroCard>
      <Row align="flex-start">
        <Column fill>
          <Text variant="section" tone="inverse">
            {t(`checkouts.${party}.otherParty`, { buyerName, sellerName })}
          </Text>
          <Text variant="caption" tone="inverse">
            {formatDate(checkout.createdAt, "dateTime")}
          </Text>
        </Column>
        <StatusBadge tone={STATUS_STYLES[stage].tone} label={t(`checkouts.statuses.${stage}`)} />
      </Row>
      <Row align="flex-end">
        <Column fill>
          <Text variant="display" tone="inverse" numberOfLines={1} adjustsFontSizeToFit>
            {formatRupiah(checkout.totalIdr)}
          </Text>
          <Text variant="caption" tone="inverse">
            {t("checkouts.orderNumber", { gatewayOrderId })}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          variant="inverse"
          label={t("checkouts.copyOrderNumber")}
          onPress={() => copyText(gatewayOrderId)}
        />
      </Row>
    </HeroCard>
  );
}
