import { useTranslation } from "react-i18next";
import Chip from "../../components/Chip.js";
import Row from "../../components/Row.js";
import { useSession } from "../../hooks/useSession.js";
import { selectBranch } from "../../hooks/useSessionStore.js";

/** Shows each active filter as a chip that clears it. */
export default function AuditFilterChips({ filter, onChange }) {
  const { t } = useTranslation();
  const { branches, selectedBranchId, activeBranch } = useSession();
  const { staff, group } = filter;
  const hasBranch = selectedBranchId !== null && branches.length > 1;
  if (!hasBranch && !staff && !group) return null;

  function renderChip(label, clear) {
    return <Chip isSelected icon="close" label={label} onPress={clear} />;
  }

  return (
    <Row wrap>
      {hasBranch && renderChip(activeBranch.name, () => selectBranch(null))}
      {staff && renderChip(staff.name, () => onChange({ ...filter, staff: null }))}
      {group &&
        renderChip(t(`auditReview.groups.${group}`), () => onChange({ ...filter, group: null }))}
    </Row>
  );
}
