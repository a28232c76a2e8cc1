import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import SelectableTile from "../../components/SelectableTile.js";
import Text from "../../components/Text.js";
import { PAYMENT_METHODS } from "../../domain/payments/payment.js";
import { spacing } from "../../theme/index.js";

const METHOD_ICONS = {
  cash: "cash-outline",
  qris: "qr-code-outline",
  transfer: "business-outline",
  ewallet: "phone-portrait-outline",
};

export default function PaymentMethodPicker({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <Row align="stretch">
      {PAYMENT_METHODS.map((method) => {
        const tone = method === value ? "primary" : "default";
        return (
          <SelectableTile
            key={method}
            label={t(`paymentMethods.${method}`)}
            isSelected={method === value}
            onPress={() => onChange(method)}
            style={styles.tile}
          >
            <Icon name={METHOD_ICONS[method]} size={22} tone={tone} />
            <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.3}>
              {t(`paymentMethods.${method}`)}
            </Text>
          </SelectableTile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: spacing.xs, paddingHorizontal: 0 },
});
