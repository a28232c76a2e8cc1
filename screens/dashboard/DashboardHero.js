import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import BranchPicker from "../../components/BranchPicker.js";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import Text, { MAX_COMPACT_FONT_SCALE } from "../../components/Text.js";
import { DASHBOARD_CLOCK_INTERVAL_MS } from "../../domain/dashboard/dashboard.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import { radii, spacing } from "../../theme/index.js";
import HeroFigure from "./HeroFigure.js";
import TodayRevenue from "./TodayRevenue.js";

function DashboardHero({ openOrderCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { business, staff, activeBranch } = useSession();
  const { formatDate } = useFormatters();
  const canReadMoney = useHasRole(CASHIER_ROLES);
  const now = useNow(DASHBOARD_CLOCK_INTERVAL_MS);
  const dateText = formatDate(now, "weekdayDate");

  return (
    <HeroCard style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
      <Row>
        {navigation.getState().type !== "tab" && (
          <IconButton
            variant="inverse"
            icon="chevron-back"
            label={t("common.back")}
            onPress={navigation.goBack}
          />
        )}
        <Column fill>
          <Text
            role="heading"
            variant="section"
            tone="inverse"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {business.name}
          </Text>
          <Text variant="caption" tone="inverse" numberOfLines={2}>
            {staff.role === "owner" ? dateText : `${dateText} · ${activeBranch.name}`}
          </Text>
        </Column>
        <BranchPicker allowsAll variant="inverse" />
        <IconButton
          variant="inverse"
          icon="scan"
          label={t("dashboard.scan")}
          onPress={() => navigation.navigate("Scanner")}
        />
      </Row>
      {canReadMoney ? (
        <TodayRevenue now={now} />
      ) : (
        <HeroFigure
          label={t("dashboard.openOrders")}
          value={
            openOrderCount === undefined
              ? undefined
              : t("reports.orderCount", { count: openOrderCount })
          }
        />
      )}
    </HeroCard>
  );
}

export default memo(DashboardHero);

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    borderRadius: radii.sheet,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
