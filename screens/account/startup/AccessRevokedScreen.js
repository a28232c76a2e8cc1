import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import EmptyState from "../../../components/EmptyState.js";
import PageBackground from "../../../components/PageBackground.js";
import { leaveBusiness } from "../../../data/staff/staff.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { spacing } from "../../../theme/index.js";
import AccountLinks from "../AccountLinks.js";

export default function AccessRevokedScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isLeaving, setIsLeaving] = useState(false);
  const mutation = useMutation(leaveBusiness);

  return (
    <PageBackground style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={t("states.accessRevokedTitle")}
          hint={t("states.accessRevokedHint")}
          action={{
            label: t("account.switchBusiness"),
            icon: "storefront-outline",
            variant: "outline",
            onPress: () => setIsLeaving(true),
          }}
        />
        <AccountLinks />
      </ScrollView>
      {isLeaving && (
        <ConfirmSheet
          isDestructive
          title={t("account.leaveTitle")}
          message={t("account.leaveMessage")}
          confirmLabel={t("account.leave")}
          mutation={mutation}
          onConfirm={mutation.run}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.gutter },
});
