import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SaveButton from "../../components/SaveButton.js";
import { TEMPLATE_FIELDS } from "../../domain/imports/importSchemas.js";
import { useImportFile } from "../../hooks/imports/useImportFile.js";

export default function TemplateRow({ kind }) {
  const { t } = useTranslation();
  const mutation = useImportFile(t(`imports.kinds.${kind}.title`));
  const headers = TEMPLATE_FIELDS[kind].map((field) => t(`imports.fields.${field}`));

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="grid-outline" tone="success" />}
        title={t("imports.template.title")}
        subtitle={t("imports.template.hint")}
        action={
          <SaveButton
            variant="tonal"
            size="small"
            mutation={mutation}
            label={t("imports.template.get")}
            accessibilityLabel={t("imports.template.getLabel")}
            onPress={() => mutation.run({ rows: [headers] })}
          />
        }
      />
    </ListCard>
  );
}
