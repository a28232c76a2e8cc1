import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";

export default function EquipmentLogRow({ log, timeZone, icon, tone, ...rowProps }) {
  const { formatDate } = useFormatters(timeZone);
  const lines = [log.note, `${formatDate(log.at, "time")} · ${log.staffName}`];

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      subtitle={lines.filter(Boolean).join("\n")}
      {...rowProps}
    />
  );
}
