import { useState } from "react";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import { orderNoteSchema } from "../../../domain/orders/orderFormSchemas.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import DraftSheet from "./DraftSheet.js";
import OptionTile from "./OptionTile.js";

function NoteSheet({ note, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useSchemaForm(orderNoteSchema, { note });

  return (
    <DraftSheet
      title={t("orders.notes.title")}
      form={form}
      submitLabel={t("orders.notes.apply")}
      {...sheetProps}
    >
      <FormField
        form={form}
        name="note"
        aria-label={t("orders.notes.title")}
        placeholder={t("orders.notes.notePlaceholder")}
        autoFocus
        multiline
      />
    </DraftSheet>
  );
}

export default function NoteOption({ note, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <OptionTile
        icon="create-outline"
        title={t("common.note")}
        summary={note}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NoteSheet note={note} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
