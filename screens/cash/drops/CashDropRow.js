import { useNavigation } from "@react-navigation/native";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import { formatRupiah } from "../../../domain/money.js";
import { useResponsibleStaff } from "../../../hooks/audit/useResponsibleStaff.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";
import { DROP_STATUS_TONES } from "./dropDisplay.js";

/** `showsDate` is false under a heading that names the day. Other props go to ListRow. */
export default function CashDropRow({ cashDrop, showsDate = true, ...rowProps }) {
  const navigation = useNavigation();
  const { id, branchId, status, amountIdr, createdAt } = cashDrop;
  const branch = useSession().getBranch(branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const { name } = useResponsibleStaff(cashDrop);

  return (
    <ListRow
      leading={<IconTile icon="cash-outline" tone={DROP_STATUS_TONES[status]} />}
      subtitle={`${name}\n${branch.name} · ${formatDate(createdAt, showsDate ? "dayMonthTime" : "time")}`}
      value={formatRupiah(amountIdr)}
      onPress={() => navigation.navigate("CashDropDetail", { dropId: id })}
      {...rowProps}
    />
  );
}
