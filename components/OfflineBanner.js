import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useHasCachedResult } from "../hooks/useCacheScope.js";
import { useIsOnline } from "../hooks/useIsOnline.js";
import Banner from "./Banner.js";

// A refresh that is faster than this needs no explanation.
const REFRESH_NOTICE_DELAY_MS = 1500;

/** Explains why a form on an offline copy cannot be saved yet. */
function RefreshBanner() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), REFRESH_NOTICE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isVisible && <Banner tone="warning" icon="sync" message={t("offline.refreshing")} />;
}

export default function OfflineBanner({ isForm = false, hasSave = isForm, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasCachedResult = useHasCachedResult();
  if (isOnline) return hasSave && hasCachedResult ? <RefreshBanner /> : null;

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t("offline.title")}
      message={isForm ? t("offline.formMessage") : t("offline.readOnlyMessage")}
      style={style}
    />
  );
}
