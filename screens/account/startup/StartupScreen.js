import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import ErrorState from "../../../components/ErrorState.js";
import Logo from "../../../components/Logo.js";
import PageBackground from "../../../components/PageBackground.js";
import TextButton from "../../../components/TextButton.js";
import { signOutUser } from "../../../data/account/auth.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { colors, spacing } from "../../../theme/index.js";

/** Shown while the session loads, and when its `result` has failed. */
export default function StartupScreen({ result }) {
  const { t } = useTranslation();
  const mutation = useMutation(signOutUser);

  if (result?.error) {
    return (
      <PageBackground>
        <ErrorState error={result.error} onRetry={result.retry}>
          <TextButton label={t("common.signOut")} onPress={mutation.run} />
        </ErrorState>
      </PageBackground>
    );
  }

  return (
    <PageBackground style={styles.page}>
      <Logo size={84} />
      <ActivityIndicator aria-label={t("states.loading")} color={colors.primary} />
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center", gap: spacing.lg },
});
