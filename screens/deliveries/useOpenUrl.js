import { useTranslation } from "react-i18next";
import { useDevice } from "../../hooks/useDevice.js";
import { showToast } from "../../hooks/useToastStore.js";

/** Returns `openUrl(url)`, which reports in a toast that no installed app handles `url`. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { linking } = useDevice();
  return (url) => linking.openUrl(url).catch(() => showToast(t("deliveries.appMissing"), "danger"));
}
