import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import Illustration from "../../components/Illustration.js";
import ProgressBar from "../../components/ProgressBar.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
import Touchable from "../../components/Touchable.js";
import { formatQuantity } from "../../domain/quantity.js";
import { colors, radii, spacing } from "../../theme/index.js";
import { usePrepaidText } from "./usePrepaidText.js";

export default function CustomerPackageCard({ customerPackage, onOpen, onSell }) {
  const { t } = useTranslation();
  const { formatRemaining, formatValidity } = usePrepaidText();
  const { name, unit, qty, remainingQty } = customerPackage;

  return (
    <HeroCard>
      <Touchable aria-label={formatRemaining(customerPackage)} onPress={() => onOpen()}>
        <Row>
          <Column fill>
            <Text variant="label" tone="inverse" numberOfLines={2}>
              {name}
            </Text>
            <Row wrap align="baseline" gap={6}>
              <Text variant="display" tone="inverse">
                {formatQuantity(remainingQty, unit)}
              </Text>
              <Text tone="inverse">{t("prepaid.left")}</Text>
            </Row>
          </Column>
          <View style={styles.illustration}>
            <Illustration name="package" />
          </View>
        </Row>
      </Touchable>
      <ProgressBar tone="inverse" label={name} value={remainingQty} max={qty} />
      <Row>
        <Text variant="caption" tone="inverse" style={styles.validity}>
          {formatValidity(customerPackage)}
        </Text>
        <TextButton
          tone="inverse"
          label={t("prepaid.sell.action")}
          onPress={onSell}
          style={styles.action}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  illustration: { padding: spacing.xs, backgroundColor: colors.card, borderRadius: radii.input },
  validity: { flex: 1 },
  action: { marginVertical: -spacing.md },
});
