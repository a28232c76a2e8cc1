import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import MenuButton from "../../../components/MenuButton.js";
import { archiveServiceGroup } from "../../../data/services/services.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function ServiceFormMenu({ group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const { id: groupId, name } = group;
  const archive = useMutation(archiveServiceGroup, {
    successMessage: t("services.archivedToast", { name }),
    onSuccess() {
      closeSheet();
      navigation.goBack();
    },
  });
  const actions = [
    {
      icon: "copy-outline",
      label: t("services.duplicate"),
      description: t("services.duplicateHint"),
      onPress: () => navigation.replace("ServiceForm", { groupId, isCopy: true }),
    },
    {
      icon: "archive-outline",
      tone: "danger",
      label: t("services.archive"),
      onPress: () => setIsConfirming(true),
    },
  ];

  return (
    <>
      <MenuButton label={t("services.formMenu")} title={name} actions={actions} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("services.archiveTitle", { name })}
          message={t("services.archiveMessage")}
          confirmLabel={t("services.archiveConfirm")}
          mutation={archive}
          onConfirm={() => archive.run(group)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
