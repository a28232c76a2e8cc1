import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import TextButton from "../../../components/TextButton.js";
import { formatSourceName } from "../importDisplay.js";

export default function SourceCard({ source, layout, isLocked, onChange }) {
  const { t } = useTranslation();
  const sheetName = layout.sheetNames[layout.sheetIndex];
  const details = [
    sheetName && t("imports.source.sheet", { sheetName }),
    t("imports.source.rows", { count: layout.rowCount }),
  ];

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="document-text-outline" tone="success" />}
        title={formatSourceName(t, source)}
        subtitle={details.filter(Boolean).join(" · ")}
        action={
          <TextButton label={t("imports.source.change")} disabled={isLocked} onPress={onChange} />
        }
      />
    </ListCard>
  );
}
