import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ErrorText from "../../components/ErrorText.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Touchable from "../../components/Touchable.js";
import { DASHBOARD_COUNT_LIMIT, formatBoundedCount } from "../../domain/dashboard/dashboard.js";
import { useDueCounts } from "../../hooks/dashboard/useDashboard.js";
import { sizes, spacing } from "../../theme/index.js";

const BADGES = [
  { filter: "overdue", tone: "danger", icon: "alert-circle" },
  { filter: "dueToday", tone: "warning", icon: "time" },
];

/** The counts of unfinished orders that are overdue or due later today. Each opens its list. */
export default function DueBadges({ statusCounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts, error } = useDueCounts(statusCounts);
  const badges = BADGES.filter(({ filter }) => counts?.[filter] > 0);
  if (badges.length === 0) return <ErrorText error={error} />;

  return (
    <Row wrap style={styles.badges}>
      {badges.map(({ filter, tone, icon }) => (
        <Touchable
          key={filter}
          onPress={() => navigation.navigate("OrderList", { status: filter })}
          style={styles.badge}
        >
          <StatusBadge
            tone={tone}
            icon={icon}
            label={t(`dashboard.due.${filter}`, {
              total: formatBoundedCount(counts[filter], DASHBOARD_COUNT_LIMIT),
            })}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { rowGap: 0, marginVertical: -spacing.sm },
  badge: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
