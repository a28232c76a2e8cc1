import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon from "../components/Icon.js";
import Text from "../components/Text.js";
import Touchable from "../components/Touchable.js";
import { useStableCallback } from "../hooks/useStableCallback.js";
import { colors, radii, shadows, sizes, spacing, tones } from "../theme/index.js";
import { TAB_ICONS } from "./tabs.js";

const CENTER_INDEX = 2;

function useZeroBadgeCount() {
  return 0;
}

const TabButton = memo(function TabButton({ route, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { name, useBadgeCount = useZeroBadgeCount } = route;
  const badgeCount = useBadgeCount();
  const tone = isSelected ? "primary" : "secondary";

  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.slot}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        tone={tone}
      />
      <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(`tabs.${name}`)}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="micro" tone="inverse" allowFontScaling={false}>
            {badgeCount > 9 ? "9+" : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

export default function TabBar({ state, navigation, insets, routes, centerAction }) {
  const { t } = useTranslation();
  const selectTab = useStableCallback((routeName) => navigation.navigate(routeName));
  const tabs = routes.map((route, index) => (
    <TabButton
      key={route.name}
      route={route}
      isSelected={index === state.index}
      onSelect={selectTab}
    />
  ));

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.slice(0, CENTER_INDEX)}
      {centerAction && (
        <View style={styles.slot}>
          <Touchable
            aria-label={t(`tabs.${centerAction.routeName}`)}
            onPress={() => navigation.navigate(centerAction.routeName)}
            style={styles.centerAction}
          >
            <Icon name={centerAction.icon} size={28} tone="inverse" />
          </Touchable>
        </View>
      )}
      {tabs.slice(CENTER_INDEX)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  slot: { flex: 1, height: sizes.tabBar, alignItems: "center", justifyContent: "center", gap: 2 },
  centerAction: {
    top: -spacing.gutter,
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    ...shadows.raised,
  },
  badge: {
    position: "absolute",
    top: spacing.xs,
    left: "56%",
    minWidth: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    backgroundColor: tones.danger.foreground,
    borderRadius: radii.pill,
  },
});
