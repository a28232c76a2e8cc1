import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import Icon from "../../../components/Icon.js";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { colors } from "../../../theme/index.js";

const STATUS_TILES = {
  waiting: { icon: "time-outline", tone: "neutral" },
  building: { icon: "cloud-download-outline", tone: "primary" },
  ready: { icon: "grid-outline", tone: "success" },
  opened: { icon: "checkmark-done", tone: "neutral" },
};

export default function WorkbookFileRow({ part: { range }, status, onShare }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const isBuilt = status === "ready" || status === "opened";
  const title = range
    ? `${formatPeriod(range.firstDate, "date")} – ${formatPeriod(range.lastDate, "date")}`
    : t("workbook.customerFile");

  return (
    <ListRow
      leading={<IconTile {...STATUS_TILES[status]} />}
      title={title}
      subtitle={t(`workbook.statuses.${status}`)}
      trailing={
        status === "building" ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          isBuilt && <Icon name="share-outline" size={22} tone="primary" />
        )
      }
      onPress={isBuilt ? onShare : undefined}
    />
  );
}
