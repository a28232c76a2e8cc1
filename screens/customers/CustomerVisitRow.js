import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Avatar from "../../components/Avatar.js";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { useElapsedDayFormatter } from "./useElapsedDayFormatter.js";

/** A customer with their last visit, balance and totals. `note` replaces the totals. */
export default function CustomerVisitRow({ customer, note, noteTone = "secondary", onPress }) {
  const { t } = useTranslation();
  const formatElapsedDays = useElapsedDayFormatter();
  const { name, phone, lastVisitAt, orderCount, totalSpendIdr, balanceIdr } = customer;
  const details =
    note || (orderCount > 0 && t("customers.totals", { count: orderCount, totalSpendIdr }));

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Avatar name={name} />
      <Column fill>
        <Row align="baseline">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" tone="secondary">
            {lastVisitAt ? formatElapsedDays(lastVisitAt) : t("customers.newBadge")}
          </Text>
        </Row>
        <Row wrap justify="space-between" style={styles.contact}>
          <Text variant="caption" tone="secondary">
            {phone ? formatPhoneNumber(phone) : t("customers.noPhone")}
          </Text>
          {balanceIdr > 0 && (
            <Text variant="captionStrong" tone="warning">
              {t("customers.balance", { balanceIdr })}
            </Text>
          )}
        </Row>
        {details && (
          <Text variant="caption" tone={note ? noteTone : "secondary"}>
            {details}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 9 },
  name: { flex: 1 },
  contact: { rowGap: 0 },
});
