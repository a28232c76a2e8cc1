import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { useTransferDescription } from "./useTransferDescription.js";

export default function TransferHistoryRow({ transfer }) {
  const { icon, tone, routeText, sentText, closedText } = useTransferDescription(transfer);

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={routeText}
      subtitle={closedText ? `${sentText}\n${closedText}` : sentText}
    />
  );
}
