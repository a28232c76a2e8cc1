import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Avatar from "../../components/Avatar.js";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";
import { spacing } from "../../theme/index.js";

export default function PayslipHero({ payslip, onChangeRange }) {
  const { t } = useTranslation();
  const { formatRange } = useWageFormatters();

  return (
    <HeroCard style={styles.card}>
      <Row gap={10}>
        <Avatar name={payslip.staffName} />
        <Column fill>
          <Text variant="section" tone="inverse">
            {payslip.staffName}
          </Text>
          <Text
            variant="caption"
            tone="inverse"
          >{`${t(`roles.${payslip.role}`)} · ${formatRange(payslip)}`}</Text>
        </Column>
        <Column>
          <StatusBadge tone="inverse" label={t(`wages.statuses.${payslip.status}`)} />
        </Column>
      </Row>
      <Row align="flex-end">
        <Column fill>
          <Text variant="caption" tone="inverse">
            {t("wages.payslip.net")}
          </Text>
          <Text
            variant="display"
            tone="inverse"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={payslip.status === "voided" && styles.voided}
          >
            {formatRupiah(payslip.netIdr)}
          </Text>
        </Column>
        {onChangeRange && (
          <IconButton
            variant="inverse"
            icon="calendar-outline"
            label={t("wages.draft.changeRange")}
            onPress={onChangeRange}
          />
        )}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  voided: { textDecorationLine: "line-through" },
});
