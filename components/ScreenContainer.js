import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../theme/index.js";
import { ScreenCachedNotice } from "./CachedNotice.js";
import DiscardGuard from "./DiscardGuard.js";
import OfflineBanner from "./OfflineBanner.js";
import PageBackground from "./PageBackground.js";
import ScreenHeader from "./ScreenHeader.js";
import Toast from "./Toast.js";

/**
 * The frame of a screen: header, offline banner, a fixed `toolbar`, the content, and a `footer` that
 * stays above the keyboard. Set `isScrollable` to false when the content is a PaginatedList.
 */
export default function ScreenContainer({
  title,
  headerActions,
  toolbar,
  footer,
  isScrollable = true,
  isForm = false,
  hasUnsavedChanges = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isTabScreen = useNavigation().getState().type === "tab";
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar covers the safe area, but its centre action overlaps the screen.
  const bottomInset = isTabScreen ? spacing.md : insets.bottom;
  const tabBarHeight = isTabScreen ? sizes.tabBar + insets.bottom : 0;

  return (
    <PageBackground style={{ paddingTop: insets.top }}>
      {title !== undefined && <ScreenHeader title={title} actions={headerActions} />}
      <OfflineBanner
        isForm={isForm}
        style={[styles.banner, title === undefined && styles.topBanner]}
      />
      <ScreenCachedNotice style={styles.banner} />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.lg}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.gutter + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
        <Toast bottomInset={footer ? 0 : bottomInset} />
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
          >
            {footer}
          </View>
        )}
      </KeyboardStickyView>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  topBanner: { marginTop: spacing.md },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
