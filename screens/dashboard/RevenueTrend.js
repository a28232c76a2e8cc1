import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { useRevenueTrend } from "../../hooks/reports/useReports.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { colors, spacing } from "../../theme/index.js";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

/** The last 7 days' revenue as bars, with today's change from the same hours of yesterday. */
export default function RevenueTrend({ now }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { data: trend } = useRevenueTrend(now);
  if (!trend) return null;

  const { changePercent } = trend;
  const days = trend.days.map((day) => ({ ...day, weekday: formatPeriod(day.date, "weekday") }));
  const maxRevenueIdr = Math.max(...days.map(({ revenueIdr }) => revenueIdr), 1);
  const changeText = changePercent
    ? t(changePercent > 0 ? "dashboard.trendUp" : "dashboard.trendDown", {
        percent: Math.abs(changePercent),
      })
    : null;
  const dayTexts = days.map(({ weekday, revenueIdr }) => `${weekday} ${formatRupiah(revenueIdr)}`);

  return (
    <Column
      accessible
      role="img"
      aria-label={[t("dashboard.trend"), ...dayTexts, changeText].filter(Boolean).join(", ")}
      gap={spacing.xs}
      style={styles.trend}
    >
      {changeText && (
        <Text variant="micro" tone="inverse" align="right" allowFontScaling={false}>
          {changeText}
        </Text>
      )}
      <Row align="flex-end" gap={0}>
        {days.map((day) => (
          <Column key={day.date} fill align="center" gap={2}>
            <View
              style={[
                styles.bar,
                day === days.at(-1) && styles.todayBar,
                {
                  height: Math.max(
                    (day.revenueIdr / maxRevenueIdr) * MAX_BAR_HEIGHT,
                    MIN_BAR_HEIGHT,
                  ),
                },
              ]}
            />
            <Text variant="micro" tone="inverse" allowFontScaling={false}>
              {day.weekday[0]}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  trend: { flexGrow: 1, flexBasis: 96 },
  bar: { width: "62%", maxWidth: 14, backgroundColor: colors.onPrimaryMuted, borderRadius: 4 },
  todayBar: { backgroundColor: colors.accent },
});
