import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import EmptySection from "../../components/EmptySection.js";
import GroupedList from "../../components/GroupedList.js";
import SaveButton from "../../components/SaveButton.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useEquipmentLogs } from "../../hooks/equipment/useEquipment.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import ArchiveButton from "./ArchiveButton.js";
import EquipmentLogRow from "./EquipmentLogRow.js";

/**
 * The detail screen of `record`, a machine or stock item: `children`, then its log.
 * `describeLog(log)` returns the props of an EquipmentLogRow. `archiveCommand` and
 * `archiveWarning` go to ArchiveButton.
 */
export default function EquipmentDetail({
  title,
  target,
  record,
  footer,
  describeLog,
  archiveCommand,
  archiveWarning,
  children,
}) {
  const { t } = useTranslation();
  const { id, name, branchId, archived } = record;
  const isOwner = useHasRole(OWNER_ROLES);
  const { timeZone, formatRelativeDay } = useFormatters(useSession().getBranch(branchId).timeZone);
  const logs = useEquipmentLogs(target);
  const restore = useMutation(archiveCommand, {
    successMessage: t("equipment.restored", { name }),
    onError: useErrorToast(),
  });
  const restoreButton = isOwner && (
    <SaveButton
      mutation={restore}
      label={t("equipment.restore")}
      onPress={() => restore.run({ id, branchId, archived: false })}
    />
  );

  function getLogRowProps(log) {
    if (!("archived" in log)) return describeLog(log);
    const logTitle = log.archived ? t("equipment.archivedLog") : t("equipment.restoredLog");
    return { icon: "archive-outline", tone: "neutral", title: logTitle };
  }

  return (
    <ScreenContainer
      title={title}
      isScrollable={false}
      headerActions={
        isOwner && (
          <ArchiveButton record={record} command={archiveCommand} warning={archiveWarning} />
        )
      }
      footer={archived ? restoreButton : footer}
    >
      <GroupedList
        result={logs}
        header={
          <>
            {archived && (
              <Banner
                tone="neutral"
                icon="archive-outline"
                title={t("equipment.archivedTitle")}
                message={t("equipment.archivedHint")}
              />
            )}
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
        renderRow={(log) => (
          <EquipmentLogRow log={log} timeZone={timeZone} {...getLogRowProps(log)} />
        )}
      />
    </ScreenContainer>
  );
}
