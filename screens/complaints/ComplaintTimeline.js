import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SectionHeader from "../../components/SectionHeader.js";
import { COMPLAINT_STATUSES, listRounds } from "../../domain/complaints/complaint.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { COMPLAINT_STATUS_STYLES } from "./complaintDisplay.js";

export default function ComplaintTimeline({ complaint }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(complaint.branchId).timeZone);
  const rounds = listRounds(complaint);

  function renderRound({ timeline, reopenReason, outcome, outcomeNote }, roundIndex) {
    // ComplaintSummary shows these for the current round.
    const detailsByStatus =
      roundIndex < rounds.length - 1
        ? { open: [reopenReason], resolved: [t(`complaints.outcomes.${outcome}`), outcomeNote] }
        : {};

    return COMPLAINT_STATUSES.filter((status) => timeline[status]).map((status) => {
      const { staffName, at } = timeline[status];
      const details = [staffName, formatDate(at, "dayMonthTime"), detailsByStatus[status]];
      return (
        <ListRow
          key={`${roundIndex}-${status}`}
          leading={<IconTile {...COMPLAINT_STATUS_STYLES[status]} />}
          title={t(`complaints.steps.${status === "open" && reopenReason ? "reopened" : status}`)}
          subtitle={details.flat().filter(Boolean).join(" · ")}
        />
      );
    });
  }

  return (
    <>
      <SectionHeader title={t("complaints.history")} />
      <ListCard>{rounds.flatMap(renderRound)}</ListCard>
    </>
  );
}
