import { useTranslation } from "react-i18next";
import { useFormatters } from "../hooks/useFormatters.js";
import Text from "./Text.js";

export default function CachedNotice({ cachedAt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!cachedAt) return null;

  return (
    <Text variant="caption" tone="secondary" align="center">
      {t("offline.cachedAt", { time: formatDate(cachedAt, "dayMonthTime") })}
    </Text>
  );
}
