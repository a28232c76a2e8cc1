import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { isCommunityClosed } from "../../../domain/community/community.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useProof } from "../../../hooks/community/useCommunityRecords.js";
import AmountFigure from "../shared/AmountFigure.js";
import StoredPhoto from "../shared/StoredPhoto.js";
import ProofAllocation from "./ProofAllocation.js";
import ProofReviewActions from "./ProofReviewActions.js";
import ProofStatusBadge from "./ProofStatusBadge.js";
import ProofStatusBanner from "./ProofStatusBanner.js";
import WithdrawProofButton from "./WithdrawProofButton.js";

export default function ProofScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { community, membership, isAdmin } = useCommunity();
  const { formatDate } = useCommunityFormatters();
  const result = useProof(route.params.proofId);
  const isReviewing = isAdmin && result.data?.status === "pending";
  const title = isReviewing ? t("community.proofs.reviewTitle") : t("community.proofs.title");

  function renderFooter(proof) {
    const { status, paymentId } = proof;
    if (paymentId) {
      return (
        <Button
          icon="receipt-outline"
          label={t("community.receipt.open")}
          onPress={() => navigation.navigate("CommunityReceipt", { paymentId })}
        />
      );
    }
    if (isAdmin) return isReviewing && <ProofReviewActions proof={proof} />;
    return (
      status !== "pending" &&
      !isCommunityClosed(community) && (
        <Button
          label={t("community.proofs.sendAnother")}
          onPress={() => navigation.replace("CommunityProofForm")}
        />
      )
    );
  }

  return (
    <RecordScreen title={title} result={result} skeletonHeights={[72, 320, 130]}>
      {(proof) => (
        <ScreenContainer title={title} footer={renderFooter(proof)}>
          {proof.status !== "pending" && <ProofStatusBanner proof={proof} />}
          <ListCard>
            <ListRow
              leading={<Avatar name={proof.memberName} />}
              title={proof.memberName}
              subtitle={t("community.proofs.sentAt", {
                time: formatDate(proof.createdAt, "dayMonthTime"),
              })}
              trailing={<ProofStatusBadge status={proof.status} />}
            />
          </ListCard>
          <Card>
            <StoredPhoto photoPath={proof.photoPath} label={t("community.proofs.photo")} />
            <AmountFigure label={t("community.proofs.amount")} amountIdr={proof.amountIdr} />
            {proof.note !== "" && <DetailRow label={t("common.note")} value={proof.note} />}
            {proof.staffName && (
              <DetailRow label={t("community.proofs.sentBy")} value={proof.staffName} />
            )}
            {proof.updatedByName && (
              <DetailRow
                label={t(`community.proofs.updatedBy.${proof.status}`)}
                value={proof.updatedByName}
              />
            )}
          </Card>
          {proof.status === "pending" && <ProofAllocation proof={proof} />}
          {proof.status === "pending" && proof.memberId === membership.memberId && (
            <WithdrawProofButton proof={proof} />
          )}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
