import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";

const STATUS_TONES = { registered: "aqua", passed: "success", failed: "danger" };

export default function EnrollmentStatusBadge({ status }) {
  const { t } = useTranslation();
  return <StatusBadge tone={STATUS_TONES[status]} label={t(`enrollments.statuses.${status}`)} />;
}
