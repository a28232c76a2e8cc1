import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import NoticePage from "../../components/NoticePage.js";
import Text from "../../components/Text.js";
import { useDevice } from "../../hooks/useDevice.js";
import { showToast } from "../../hooks/useToastStore.js";

export default function UpdateRequiredScreen({ minimumVersion }) {
  const { t } = useTranslation();
  const { application, linking } = useDevice();

  function openStore() {
    linking
      .openUrl(application.getStoreUrl())
      .catch(() => showToast(t("migration.storeUnavailable"), "danger"));
  }

  return (
    <NoticePage>
      <EmptyState
        icon="cloud-download-outline"
        title={t("migration.updateTitle")}
        hint={t("migration.updateHint")}
        action={{ label: t("migration.update"), icon: "download-outline", onPress: openStore }}
      />
      {Boolean(minimumVersion) && (
        <Text variant="caption" tone="secondary" align="center">
          {t("migration.versions", { version: application.getVersion(), minimumVersion })}
        </Text>
      )}
    </NoticePage>
  );
}
