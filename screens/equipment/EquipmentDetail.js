import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import PaginatedList from "../../components/PaginatedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useArchiveEquipment, useEquipmentLogs } from "../../hooks/useEquipment.js";

/** The detail screen of the machine or stock item `target`: `children`, then its log. */
export default function EquipmentDetail({ title, target, name, footer, renderLog, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logs = useEquipmentLogs(target);
  const [isArchiving, setIsArchiving] = useState(false);
  const archive = useArchiveEquipment({
    successMessage: t("equipment.archived", { name }),
    onSuccess() {
      setIsArchiving(false);
      navigation.goBack();
    },
  });

  return (
    <ScreenContainer
      title={title}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() => setIsArchiving(true)}
        />
      }
      footer={footer}
    >
      <PaginatedList
        result={logs}
        header={
          <>
            {children}
            <SectionHeader title={t("equipment.log")} />
          </>
        }
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t("equipment.emptyLogTitle")}
            hint={t("equipment.emptyLogHint")}
          />
        }
        renderItem={({ item }) => renderLog(item)}
      />
      {isArchiving && (
        <ConfirmSheet
          isDestructive
          title={t("equipment.archiveTitle", { name })}
          message={t("equipment.archiveMessage")}
          confirmLabel={t("common.delete")}
          mutation={archive}
          onConfirm={() => archive.run(target)}
          onClose={() => setIsArchiving(false)}
        />
      )}
    </ScreenContainer>
  );
}
