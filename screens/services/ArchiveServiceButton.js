import { useTranslation } from "react-i18next";
import SaveButton from "../../components/SaveButton.js";
import { setServiceArchived } from "../../data/services/services.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useServiceLimit } from "./useServiceLimit.js";

export default function ArchiveServiceButton({ service: { id, name, archived } }) {
  const { t } = useTranslation();
  const { runWithinLimit, isLoading } = useServiceLimit();
  const mutation = useMutation(setServiceArchived, {
    successMessage: archived
      ? t("services.restoredToast", { name })
      : t("services.archivedToast", { name }),
    onError: useErrorToast(),
  });

  function toggleArchived() {
    if (archived) runWithinLimit(() => mutation.run({ serviceId: id, archived: false }));
    else mutation.run({ serviceId: id, archived: true });
  }

  return (
    <SaveButton
      mutation={mutation}
      disabled={isLoading}
      variant="tonal"
      icon={archived ? "arrow-undo-outline" : "archive-outline"}
      label={archived ? t("services.restore") : t("services.archive")}
      onPress={toggleArchived}
    />
  );
}
