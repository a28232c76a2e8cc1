import { useState } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { COMPLAINT_STATUSES } from "../../domain/complaints/complaint.js";
import { useComplaints } from "../../hooks/complaints/useComplaints.js";
import { useSession } from "../../hooks/useSession.js";
import ComplaintCard from "./ComplaintCard.js";

export default function ComplaintListScreen({ navigation }) {
  const { t } = useTranslation();
  const { selectedBranchId } = useSession();
  const [status, setStatus] = useState(null);
  const complaints = useComplaints({ branchId: selectedBranchId, status });
  const statusOptions = [
    { value: null, label: t("common.all") },
    ...COMPLAINT_STATUSES.map((value) => ({ value, label: t(`complaints.statuses.${value}`) })),
  ];
  const emptyState = status ? (
    <EmptyState
      illustration="search"
      title={t("complaints.noMatchTitle")}
      hint={t("complaints.noMatchHint", { status: t(`complaints.statuses.${status}`) })}
    />
  ) : (
    <EmptyState
      illustration="chat"
      title={t("complaints.emptyTitle")}
      hint={t("complaints.emptyHint")}
    />
  );

  return (
    <ScreenContainer
      title={t("complaints.title")}
      isScrollable={false}
      headerActions={<BranchPicker allowsAll />}
      toolbar={<SegmentedControl options={statusOptions} value={status} onChange={setStatus} />}
      footer={
        <Button
          icon="add"
          label={t("complaints.add")}
          onPress={() => navigation.navigate("ComplaintOrderPicker")}
        />
      }
    >
      <PaginatedList
        result={complaints}
        skeletonHeights={[128, 128, 128]}
        emptyState={emptyState}
        renderItem={({ item }) => <ComplaintCard complaint={item} />}
      />
    </ScreenContainer>
  );
}
