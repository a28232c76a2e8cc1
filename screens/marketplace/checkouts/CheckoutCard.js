import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import Divider from "../../../components/Divider.js";
import Row from "../../../components/Row.js";
import StatusBadge from "../../../components/StatusBadge.js";
import Text from "../../../components/Text.js";
import { getCheckoutStage } from "../../../domain/marketplace/fulfillment.js";
import { formatRupiah } from "../../../domain/money.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import ProductThumbnail from "../ProductThumbnail.js";
import { STATUS_STYLES } from "./statusStyles.js";

export default function CheckoutCard({ checkout, party }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { id, title, purchaseCount, flag } = checkout;
  const stage = getCheckoutStage(checkout);
  const otherPartyName = party === "buyer" ? checkout.sellerName : checkout.buyerName;

  return (
    <Card onPress={() => navigation.navigate("CheckoutDetail", { checkoutId: id })}>
      <Row gap={10}>
        <ProductThumbnail photoPath={checkout.photoPath} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {purchaseCount > 1 && (
            <Text variant="caption">
              {t("checkouts.moreProducts", { count: purchaseCount - 1 })}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {`${otherPartyName} · ${formatDate(checkout.createdAt, "date")}`}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Row wrap gap={6} style={styles.badges}>
          <StatusBadge tone={STATUS_STYLES[stage].tone} label={t(`checkouts.statuses.${stage}`)} />
          {flag && (
            <StatusBadge
              tone={checkout.hasOpenFlag ? "warning" : "neutral"}
              icon="flag"
              label={t(`checkouts.flags.${flag}.label`)}
            />
          )}
        </Row>
        <Text variant="section">{formatRupiah(checkout.totalIdr)}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flex: 1 },
});
