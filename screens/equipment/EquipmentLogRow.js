import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";

export default function EquipmentLogRow({ log, branchId, icon, tone, ...rowProps }) {
  const { formatDate } = useFormatters(useSession().getBranch(branchId).timeZone);
  const lines = [log.note, `${formatDate(log.at, "dayMonthTime")} · ${log.staffName}`];

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        subtitle={lines.filter(Boolean).join("\n")}
        {...rowProps}
      />
    </ListCard>
  );
}
