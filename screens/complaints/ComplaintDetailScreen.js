import { useTranslation } from "react-i18next";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { canActInBranch } from "../../domain/roles.js";
import { useComplaint } from "../../hooks/complaints/useComplaints.js";
import { useSession } from "../../hooks/useSession.js";
import ComplaintActions from "./ComplaintActions.js";
import ComplaintSummary from "./ComplaintSummary.js";
import ComplaintTimeline from "./ComplaintTimeline.js";
import OtherBranchBanner from "./OtherBranchBanner.js";

export default function ComplaintDetailScreen({ route }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const result = useComplaint(route.params.complaintId);
  const complaint = result.data;
  const isOwnBranch = canActInBranch(staff, complaint?.branchId);
  const hasActions = complaint && isOwnBranch;

  return (
    <ScreenContainer
      title={t("complaints.detailTitle")}
      footer={hasActions && <ComplaintActions complaint={complaint} />}
    >
      <QueryView result={result} skeletonHeights={[128, 72, 156]}>
        {() => (
          <>
            {!isOwnBranch && <OtherBranchBanner branchId={complaint.branchId} />}
            <ComplaintSummary complaint={complaint} />
            <ComplaintTimeline complaint={complaint} />
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
