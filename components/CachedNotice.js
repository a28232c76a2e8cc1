import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../hooks/useFormatters.js";
import Row from "./Row.js";
import StatusBadge from "./StatusBadge.js";

/** The `cachedAt` of the record that a whole screen shows. */
export const ScreenCachedAtContext = createContext(null);

function NoticeBadge({ cachedAt, style }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Row justify="center" style={style}>
      <StatusBadge
        icon="time-outline"
        label={t("offline.cachedAt", { time: formatDate(cachedAt, "dayMonthTime") })}
      />
    </Row>
  );
}

export function ScreenCachedNotice({ style }) {
  const cachedAt = useContext(ScreenCachedAtContext);
  return cachedAt ? <NoticeBadge cachedAt={cachedAt} style={style} /> : null;
}

/** Labels one section's data, unless the whole screen is labelled. */
export default function CachedNotice({ cachedAt }) {
  const isScreenLabelled = Boolean(useContext(ScreenCachedAtContext));
  return cachedAt && !isScreenLabelled ? <NoticeBadge cachedAt={cachedAt} /> : null;
}
