import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../../../components/Icon.js";
import StatusBadge from "../../../components/StatusBadge.js";
import Text from "../../../components/Text.js";
import Touchable from "../../../components/Touchable.js";
import { useSignOut } from "../../../hooks/account/useSignOut.js";
import { useSession } from "../../../hooks/useSession.js";
import { colors, sizes, spacing } from "../../../theme/index.js";

export default function CurrentStaffBar() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { staff } = useSession();
  const signOut = useSignOut();

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <Touchable
        aria-label={t("pins.switchStaff")}
        aria-valuetext={staff.name}
        onPress={() => signOut()}
        style={styles.button}
      >
        <Icon name="person-circle" size={24} tone="inverse" />
        <Text variant="bodyStrong" tone="inverse" numberOfLines={1} style={styles.name}>
          {staff.name}
        </Text>
        <StatusBadge tone="inverse" icon="swap-horizontal" label={t("pins.switchStaff")} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.text },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
  name: { flex: 1 },
});
