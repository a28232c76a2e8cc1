import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ChipGroup from "../../components/ChipGroup.js";
import Sheet from "../../components/Sheet.js";
import TextButton from "../../components/TextButton.js";
import { AUDIT_GROUPS } from "../../domain/audit/auditEvent.js";
import { useStaffList } from "../../hooks/staff/useStaff.js";
import { useSession } from "../../hooks/useSession.js";
import { selectBranch } from "../../hooks/useSessionStore.js";

/** `filter` is `{ staff, group }`, in which null matches all. The branch is the session's. */
export default function AuditFilterSheet({ filter, onChange, onClose }) {
  const { t } = useTranslation();
  const { branches, selectedBranchId } = useSession();
  const { data: staffList = [], hasMore, loadMore } = useStaffList({ active: true });
  const groups = AUDIT_GROUPS.map((id) => ({ id, name: t(`auditReview.groups.${id}`) }));

  function listOptions(records) {
    const options = records.map(({ id, name }) => ({ value: id, label: name }));
    return [{ value: null, label: t("common.all") }, ...options];
  }

  function selectStaff(staffId) {
    onChange({ ...filter, staff: staffList.find(({ id }) => id === staffId) ?? null });
  }

  return (
    <Sheet
      title={t("auditReview.filter")}
      footer={<Button label={t("auditReview.showResults")} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipGroup
        label={t("auditReview.group")}
        options={listOptions(groups)}
        value={filter.group}
        onChange={(group) => onChange({ ...filter, group })}
      />
      {branches.length > 1 && (
        <ChipGroup
          label={t("common.branch")}
          options={listOptions(branches)}
          value={selectedBranchId}
          onChange={selectBranch}
        />
      )}
      <ChipGroup
        label={t("auditReview.staff")}
        options={listOptions(staffList)}
        value={filter.staff?.id ?? null}
        onChange={selectStaff}
      />
      {hasMore && <TextButton label={t("auditReview.moreStaff")} onPress={loadMore} />}
    </Sheet>
  );
}
