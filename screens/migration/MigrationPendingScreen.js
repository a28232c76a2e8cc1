import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import NoticePage from "../../components/NoticePage.js";
import TextButton from "../../components/TextButton.js";
import { signOutUser } from "../../data/account/auth.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function MigrationPendingScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useMutation(signOutUser, { onError: useErrorToast() });

  return (
    <NoticePage>
      <EmptyState
        icon={isOnline ? "hourglass-outline" : "cloud-offline-outline"}
        title={t("migration.pendingTitle")}
        hint={isOnline ? t("migration.pendingHint") : t("migration.pendingOfflineHint")}
      >
        <TextButton label={t("common.signOut")} onPress={signOut.run} />
      </EmptyState>
    </NoticePage>
  );
}
