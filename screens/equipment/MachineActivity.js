import { useTranslation } from "react-i18next";
import Text from "../../components/Text.js";
import { useDurationFormatter } from "../../hooks/useDurationFormatter.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";

/** Text for the current use, the fault or the idle time of `machine`. */
export default function MachineActivity({ machine, ...textProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(machine.branchId).timeZone);
  const formatDuration = useDurationFormatter();
  const now = useNow();
  const { status, statusChangedAt, orderCode, note } = machine;
  const textByStatus = {
    ok: t("machines.idleSince", { time: formatDate(statusChangedAt, "dayMonthTime") }),
    in_use: `${orderCode ?? t("machines.noOrder")} · ${formatDuration(now - statusChangedAt)}`,
    broken: note,
  };

  return <Text {...textProps}>{textByStatus[status]}</Text>;
}
