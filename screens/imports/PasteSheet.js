import { useState } from "react";
import { useTranslation } from "react-i18next";
import SaveButton from "../../components/SaveButton.js";
import Sheet from "../../components/Sheet.js";
import TextField from "../../components/TextField.js";

export default function PasteSheet({ kind, mutation, error, onSubmit, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const hasText = text.trim() !== "";

  return (
    <Sheet
      title={t("imports.source.paste")}
      hasUnsavedChanges={hasText}
      isBusy={mutation.isPending}
      onClose={onClose}
      footer={
        <SaveButton
          mutation={mutation}
          label={t("imports.source.check")}
          disabled={!hasText}
          onPress={() => onSubmit({ text })}
        />
      }
    >
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        numberOfLines={8}
        label={t("imports.source.pasteLabel")}
        hint={t("imports.source.pasteHint")}
        placeholder={t(`imports.kinds.${kind}.example`)}
        error={error}
        value={text}
        onChange={setText}
      />
    </Sheet>
  );
}
