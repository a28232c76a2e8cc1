import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import QueryView from "../../components/QueryView.js";
import SectionHeader from "../../components/SectionHeader.js";
import StatusBadge from "../../components/StatusBadge.js";
import { useRecentImports } from "../../hooks/imports/useImports.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { formatSourceName } from "./importDisplay.js";

const STATUS_TONES = {
  importing: "warning",
  imported: "success",
  undoing: "warning",
  undone: "neutral",
};

export default function ImportHistory({ kind, communityId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const result = useRecentImports({ kind, communityId });
  if (result.data?.length === 0) return null;

  function describeImport({ createdAt, importedCount }) {
    const countText = t(`imports.kinds.${kind}.count`, { count: importedCount });
    return `${formatDate(createdAt, "dayMonthTime")} · ${countText}`;
  }

  return (
    <>
      <SectionHeader title={t("imports.history")} />
      <QueryView result={result} skeletonHeights={[72]}>
        {(importRecords) => (
          <ListCard>
            {importRecords.map(({ id, status, ...importRecord }) => (
              <ListRow
                key={id}
                leading={<IconTile icon="document-text-outline" tone={STATUS_TONES[status]} />}
                title={formatSourceName(t, importRecord)}
                subtitle={describeImport(importRecord)}
                trailing={
                  <StatusBadge
                    tone={STATUS_TONES[status]}
                    label={t(`imports.statuses.${status}`)}
                  />
                }
                onPress={() => navigation.navigate("ImportDetail", { communityId, importId: id })}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
