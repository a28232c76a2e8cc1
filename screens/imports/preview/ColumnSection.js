import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import SectionHeader from "../../../components/SectionHeader.js";
import Text from "../../../components/Text.js";
import { groupBy } from "../../../domain/collections.js";
import { formatColumnName } from "../importDisplay.js";
import ColumnSheet from "./ColumnSheet.js";

const MAX_LISTED_COLUMN_COUNT = 3;

export default function ColumnSection({ request, preview: { layout }, previewMutation }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const mappedColumns = layout.columns.filter(({ field }) => field !== null);
  const ignoredColumns = layout.columns.filter(({ field, sample }) => field === null && sample);
  const listNames = (columns) => columns.map((column) => formatColumnName(t, column));

  function formatColumns(columns) {
    const names = listNames(columns);
    return names.length > MAX_LISTED_COLUMN_COUNT
      ? `${names[0]} – ${names.at(-1)}`
      : names.join(", ");
  }

  return (
    <>
      <SectionHeader
        title={t("imports.columns.title")}
        action={{ label: t("common.edit"), onPress: () => setIsEditing(true) }}
      />
      {layout.missingFields.map((field) => (
        <Banner
          key={field}
          tone="warning"
          icon="alert-circle-outline"
          title={t("imports.columns.missing", { field: t(`imports.fields.${field}`) })}
          message={t("imports.columns.missingHint")}
        />
      ))}
      <Card>
        {[...groupBy(mappedColumns, ({ field }) => field)].map(([field, columns]) => (
          <DetailRow
            key={field}
            label={t(`imports.fields.${field}`)}
            value={formatColumns(columns)}
          />
        ))}
        {ignoredColumns.length > 0 && (
          <Text variant="caption" tone="secondary">
            {t("imports.columns.ignoredList", { names: listNames(ignoredColumns).join(", ") })}
          </Text>
        )}
      </Card>
      {isEditing && (
        <ColumnSheet
          request={request}
          layout={layout}
          previewMutation={previewMutation}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
