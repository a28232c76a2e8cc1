import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Avatar from "../../components/Avatar.js";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { colors, radii, spacing } from "../../theme/index.js";

function FigureButton({ label, value, onPress }) {
  return (
    <Touchable aria-label={label} aria-valuetext={value} onPress={onPress} style={styles.figure}>
      <Row justify="space-between">
        <Text variant="caption" tone="inverse">
          {label}
        </Text>
        <Icon name="chevron-forward" size={14} tone="inverse" />
      </Row>
      <Text variant="title" tone="inverse">
        {value}
      </Text>
    </Touchable>
  );
}

export default function CustomerHero({ customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, name, phone, address, points, balanceIdr } = customer;

  return (
    <HeroCard style={styles.hero}>
      <Row gap={spacing.md}>
        <Avatar name={name} size={56} />
        <Column fill>
          <Text variant="title" tone="inverse">
            {name}
          </Text>
          <Text variant="label" tone="inverse">
            {phone ? formatPhoneNumber(phone) : t("customers.noPhone")}
          </Text>
          {Boolean(address) && (
            <Text variant="caption" tone="inverse">
              {address}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap>
        <FigureButton
          label={t("customers.points")}
          value={formatInteger(points)}
          onPress={() => navigation.navigate("PointsHistory", { customerId })}
        />
        <FigureButton
          label={t("payments.balance")}
          value={formatRupiah(balanceIdr)}
          onPress={() => navigation.navigate("CustomerBalance", { customerId })}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md },
  figure: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.onPrimaryOverlay,
    borderRadius: radii.input,
  },
});
