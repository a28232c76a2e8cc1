import { useTranslation } from "react-i18next";
import { isPositionStale } from "../../domain/deliveries/driverPosition.js";
import { useDurationFormatter } from "../../hooks/useDurationFormatter.js";
import { useNow } from "../../hooks/useNow.js";

const REFRESH_INTERVAL_MS = 10_000;

/** Returns `describePosition(position)`, which gives `{ ageText, isStale }`. */
export function usePositionDescription() {
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const now = useNow(REFRESH_INTERVAL_MS);

  return (position) => {
    const ageMs = now - position.at;
    return {
      ageText:
        ageMs < 60_000
          ? t("durations.justNow")
          : t("durations.ago", { duration: formatDuration(ageMs) }),
      isStale: isPositionStale(position, now),
    };
  };
}
