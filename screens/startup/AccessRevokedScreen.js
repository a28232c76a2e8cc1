import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import PageBackground from "../../components/PageBackground.js";
import { useSignOut } from "../../hooks/useAuth.js";

export default function AccessRevokedScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <PageBackground>
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t("states.accessRevokedTitle")}
        hint={t("states.accessRevokedHint")}
        action={{ label: t("common.signOut"), icon: "log-out-outline", onPress: signOut.run }}
      />
    </PageBackground>
  );
}
