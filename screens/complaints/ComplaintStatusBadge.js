import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";
import { COMPLAINT_STATUS_STYLES } from "./complaintDisplay.js";

export default function ComplaintStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <StatusBadge label={t(`complaints.statuses.${status}`)} {...COMPLAINT_STATUS_STYLES[status]} />
  );
}
