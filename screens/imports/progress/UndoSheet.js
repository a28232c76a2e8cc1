import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { undoImport } from "../../../data/imports/commands.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function UndoSheet({ kind, request, onStarted, onClose }) {
  const { t } = useTranslation();
  const mutation = useMutation(undoImport, { onSuccess: onStarted });

  return (
    <ConfirmSheet
      isDestructive
      title={t("imports.undo.title")}
      message={t(`imports.kinds.${kind}.undoMessage`)}
      confirmLabel={t("imports.undo.confirm")}
      cancelLabel={t("imports.undo.keep")}
      mutation={mutation}
      onConfirm={() => mutation.run(request)}
      onClose={onClose}
    />
  );
}
