import { useTranslation } from "react-i18next";
import { useIsOnline } from "../hooks/useIsOnline.js";
import Banner from "./Banner.js";

export default function OfflineBanner({ isForm = false, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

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
