import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import IconButton from "../../components/IconButton.js";
import { useMutation } from "../../hooks/useMutation.js";

/** `command` is setMachineArchived or setStockItemArchived. `warning` names what is still in use. */
export default function ArchiveButton({
  record: { id, branchId, name, archived },
  command,
  warning,
}) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation(command, {
    successMessage: t("equipment.archived", { name }),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      {!archived && (
        <IconButton
          icon="archive-outline"
          label={t("equipment.archive")}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("equipment.archiveTitle", { name })}
          message={t("equipment.archiveMessage")}
          confirmLabel={t("equipment.archiveConfirm")}
          mutation={mutation}
          onConfirm={() => mutation.run({ id, branchId, archived: true })}
          onClose={() => setIsConfirming(false)}
        >
          {warning && <Banner tone="warning" icon="warning-outline" message={warning} />}
        </ConfirmSheet>
      )}
    </>
  );
}
