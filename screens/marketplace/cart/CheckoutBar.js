import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Column from "../../../components/Column.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { formatRupiah } from "../../../domain/money.js";
import { spacing } from "../../../theme/index.js";

export default function CheckoutBar({ sellerGroup, buttonVariant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sellerBusinessId, sellerName, totalIdr, isInStock } = sellerGroup;

  return (
    <Row wrap gap={spacing.md}>
      <Column>
        <Text variant="caption" tone="secondary">
          {t("common.total")}
        </Text>
        <Text variant="title">{formatRupiah(totalIdr)}</Text>
      </Column>
      <Button
        fill
        variant={buttonVariant}
        label={t("cart.checkOut")}
        accessibilityLabel={t("cart.checkOutSeller", { sellerName })}
        disabled={!isInStock}
        onPress={() => navigation.navigate("Checkout", { sellerBusinessId })}
      />
    </Row>
  );
}
