import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";
import { getFreeSeatCount, hasCourseEnded } from "../../domain/training/course.js";
import { useNow } from "../../hooks/useNow.js";

const LOW_SEAT_COUNT = 3;

export default function SeatBadge({ course }) {
  const { t } = useTranslation();
  const hasEnded = hasCourseEnded(course, useNow());
  const freeSeatCount = getFreeSeatCount(course);

  if (course.cancellation)
    return <StatusBadge tone="danger" label={t("enrollments.statuses.cancelled")} />;
  if (hasEnded) return <StatusBadge label={t("courses.ended")} />;
  if (freeSeatCount === 0) return <StatusBadge tone="danger" label={t("courses.full")} />;
  return (
    <StatusBadge
      tone={freeSeatCount <= LOW_SEAT_COUNT ? "warning" : "success"}
      label={t("courses.seatsLeft", { count: freeSeatCount })}
    />
  );
}
