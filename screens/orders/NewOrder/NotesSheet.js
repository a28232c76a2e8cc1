import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import PhotoGrid from "../../../components/camera/PhotoGrid.js";
import ChipGroup from "../../../components/ChipGroup.js";
import Field from "../../../components/Field.js";
import FormField from "../../../components/FormField.js";
import Row from "../../../components/Row.js";
import { MAX_ORDER_PHOTO_COUNT } from "../../../domain/orders/order.js";
import { orderNotesSchema } from "../../../domain/orders/orderFormSchemas.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { spacing } from "../../../theme/index.js";
import DraftSheet from "./DraftSheet.js";

const COMMON_FRAGRANCES = ["Sakura", "Lavender", "Akasia"];

function PhotoListField({ label, hint, error, value, onChange }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <PhotoGrid
        photos={value}
        maxCount={MAX_ORDER_PHOTO_COUNT}
        onAdd={(photo) => onChange([...value, photo])}
        onRemove={(photo) => onChange(value.filter(({ id }) => id !== photo.id))}
      />
    </Field>
  );
}

export default function NotesSheet({ notes, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(orderNotesSchema, notes);
  const fragranceOptions = [...COMMON_FRAGRANCES, t("orders.notes.unscented")].map((name) => ({
    value: name,
    label: name,
  }));

  return (
    <DraftSheet
      title={t("orders.notes.title")}
      form={form}
      submitLabel={t("orders.notes.apply")}
      onChange={onChange}
      onClose={onClose}
    >
      <Row align="flex-start" gap={spacing.md}>
        <FormField
          form={form}
          name="pieceCount"
          label={t("orders.notes.pieceCount")}
          keyboardType="number-pad"
          style={styles.half}
        />
        <FormField
          form={form}
          name="fragrance"
          label={t("orders.notes.fragrance")}
          autoCapitalize="words"
          style={styles.half}
        />
      </Row>
      <FormField
        form={form}
        name="fragrance"
        as={ChipGroup}
        layout="fill"
        options={fragranceOptions}
        error={null}
      />
      <FormField
        form={form}
        name="note"
        label={t("common.note")}
        placeholder={t("orders.notes.notePlaceholder")}
        multiline
      />
      <FormField
        form={form}
        name="photos"
        as={PhotoListField}
        label={t("orders.photos.title")}
        hint={t("orders.photos.hint")}
      />
    </DraftSheet>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
