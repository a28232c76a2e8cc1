import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";

const STATUS_TONES = {
  registered: "aqua",
  passed: "success",
  failed: "danger",
  cancelled: "neutral",
};

export default function EnrollmentStatusBadge({ enrollment }) {
  const { t } = useTranslation();
  const status = enrollment.isCourseCancelled ? "cancelled" : enrollment.status;
  return <StatusBadge tone={STATUS_TONES[status]} label={t(`enrollments.statuses.${status}`)} />;
}
