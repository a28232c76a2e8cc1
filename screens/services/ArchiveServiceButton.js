import { useTranslation } from "react-i18next";
import SaveButton from "../../components/SaveButton.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useSetServiceArchived } from "../../hooks/useServices.js";

export default function ArchiveServiceButton({ service: { id, name, archived } }) {
  const { t } = useTranslation();
  const setArchived = useSetServiceArchived({
    successMessage: archived
      ? t("services.restoredToast", { name })
      : t("services.archivedToast", { name }),
    onError: useErrorToast(),
  });

  return (
    <SaveButton
      mutation={setArchived}
      variant="tonal"
      icon={archived ? "arrow-undo-outline" : "archive-outline"}
      label={archived ? t("services.restore") : t("services.archive")}
      onPress={() => setArchived.run({ serviceId: id, archived: !archived })}
    />
  );
}
