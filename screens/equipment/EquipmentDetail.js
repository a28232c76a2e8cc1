import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import EmptySection from "../../components/EmptySection.js";
import GroupedList from "../../components/GroupedList.js";
import IconButton from "../../components/IconButton.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { archiveEquipment } from "../../data/equipment/equipment.js";
import { useEquipmentLogs } from "../../hooks/equipment/useEquipment.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";
import EquipmentLogRow from "./EquipmentLogRow.js";

/**
 * The detail screen of `record`, a machine or stock item: `children`, then its log.
 * `describeLog(log)` returns the props of an EquipmentLogRow.
 */
export default function EquipmentDetail({
  title,
  target,
  record: { name, branchId },
  footer,
  describeLog,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone, formatRelativeDay } = useFormatters(useSession().getBranch(branchId).timeZone);
  const logs = useEquipmentLogs(target);
  const [isArchiving, setIsArchiving] = useState(false);
  const mutation = useMutation(archiveEquipment, {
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
      <GroupedList
        result={logs}
        header={
          <>
            {children}
            <SectionHeader title={t("equipment.log")} />
          </>
        }
        emptyState={
          <EmptySection
            illustration="clock"
            title={t("equipment.emptyLogTitle")}
            hint={t("equipment.emptyLogHint")}
          />
        }
        getGroupTitle={(log) => formatRelativeDay(log.at)}
        renderRow={(log) => <EquipmentLogRow log={log} timeZone={timeZone} {...describeLog(log)} />}
      />
      {isArchiving && (
        <ConfirmSheet
          isDestructive
          title={t("equipment.archiveTitle", { name })}
          message={t("equipment.archiveMessage")}
          confirmLabel={t("common.delete")}
          mutation={mutation}
          onConfirm={() => mutation.run(target)}
          onClose={() => setIsArchiving(false)}
        />
      )}
    </ScreenContainer>
  );
}
