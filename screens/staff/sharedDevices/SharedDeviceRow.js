import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";

export default function SharedDeviceRow({ device, isOwnDevice, onPress }) {
  const { t } = useTranslation();
  const branch = useSession().getBranch(device.branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const { name, lastSignIn } = device;
  const usageText = lastSignIn
    ? t("sharedDevices.lastUse", {
        name: lastSignIn.staffName,
        time: formatDate(lastSignIn.at, "dayMonthTime"),
      })
    : t("sharedDevices.unused");

  return (
    <ListRow
      leading={<IconTile icon="phone-portrait-outline" tone="violet" />}
      title={name}
      subtitle={usageText}
      trailing={isOwnDevice && <StatusBadge tone="success" label={t("sharedDevices.ownDevice")} />}
      onPress={() => onPress(device)}
    />
  );
}
