import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../hooks/useFormatters.js";
import Text from "./Text.js";

/** The `cachedAt` of the record that a whole screen shows. */
export const ScreenCachedAtContext = createContext(null);

function NoticeText({ cachedAt, style }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Text variant="caption" tone="secondary" align="center" style={style}>
      {t("offline.cachedAt", { time: formatDate(cachedAt, "dayMonthTime") })}
    </Text>
  );
}

export function ScreenCachedNotice({ style }) {
  const cachedAt = useContext(ScreenCachedAtContext);
  return cachedAt ? <NoticeText cachedAt={cachedAt} style={style} /> : null;
}

/** Labels one section's data, unless the whole screen is labelled. */
export default function CachedNotice({ cachedAt }) {
  const isScreenLabelled = Boolean(useContext(ScreenCachedAtContext));
  return cachedAt && !isScreenLabelled ? <NoticeText cachedAt={cachedAt} /> : null;
}
