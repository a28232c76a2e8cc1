import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Column from "../../components/Column.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import QueryView from "../../components/QueryView.js";
import PendingSaveList from "../../components/saves/PendingSaveList.js";
import Toast from "../../components/Toast.js";
import { sumBy } from "../../domain/collections.js";
import { OPEN_STATUSES } from "../../domain/orders/orderStatus.js";
import { useDashboard } from "../../hooks/dashboard/useDashboard.js";
import { colors, spacing } from "../../theme/index.js";
import AttentionCard from "./AttentionCard.js";
import BranchSection from "./BranchSection.js";
import DashboardHero from "./DashboardHero.js";
import DashboardShortcuts from "./DashboardShortcuts.js";
import SetupChecklist from "./SetupChecklist.js";
import StageCard from "./StageCard.js";

const SKELETON_HEIGHTS = [124, 180, 180];

export default function DashboardScreen() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const dashboard = useDashboard();
  const openOrderCount =
    dashboard.data && sumBy(OPEN_STATUSES, (status) => dashboard.data.statusCounts[status]);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Column fill>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.gutter }}
      >
        <DashboardHero openOrderCount={openOrderCount} />
        <Column gap={spacing.md} style={styles.content}>
          <OfflineBanner />
          <PendingSaveList />
          <QueryView result={dashboard} skeletonHeights={SKELETON_HEIGHTS}>
            {({ hasOrders, statusCounts, receivables, lowStockItems, transfers, cashSessions }) => (
              <>
                {hasOrders === false && <SetupChecklist />}
                <StageCard statusCounts={statusCounts} />
                <AttentionCard
                  receivables={receivables}
                  lowStockItems={lowStockItems}
                  transfers={transfers}
                />
                {cashSessions && <BranchSection cashSessions={cashSessions} />}
                <DashboardShortcuts />
              </>
            )}
          </QueryView>
        </Column>
      </ScrollView>
      <Toast bottomInset={spacing.md} />
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  statusBarBackground: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.primaryDark,
  },
});
