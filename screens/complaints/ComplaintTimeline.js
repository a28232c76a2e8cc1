import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SectionHeader from "../../components/SectionHeader.js";
import { COMPLAINT_STATUSES } from "../../domain/complaints/complaint.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { COMPLAINT_STATUS_STYLES } from "./complaintDisplay.js";

export default function ComplaintTimeline({ complaint: { branchId, timeline } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(branchId).timeZone);

  return (
    <>
      <SectionHeader title={t("complaints.history")} />
      <ListCard>
        {COMPLAINT_STATUSES.filter((status) => timeline[status]).map((status) => {
          const { staffName, at } = timeline[status];
          return (
            <ListRow
              key={status}
              leading={<IconTile {...COMPLAINT_STATUS_STYLES[status]} />}
              title={t(`complaints.steps.${status}`)}
              subtitle={`${staffName} · ${formatDate(at, "dayMonthTime")}`}
            />
          );
        })}
      </ListCard>
    </>
  );
}
