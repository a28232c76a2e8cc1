import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import ProgressBar from "../../components/ProgressBar.js";

/** `totalCount` is 0 until the server has counted the records. */
export default function ExportProgress({ rowCount, totalCount, onCancel }) {
  const { t } = useTranslation();

  return (
    <>
      <ListRow
        leading={<IconTile icon="cloud-download-outline" />}
        title={t("exports.preparing")}
        subtitle={
          totalCount === 0 ? t("exports.counting") : t("exports.progress", { rowCount, totalCount })
        }
      />
      <ProgressBar value={rowCount} max={totalCount} label={t("exports.preparing")} />
      <Button variant="dangerTonal" label={t("exports.cancel")} onPress={onCancel} />
    </>
  );
}
