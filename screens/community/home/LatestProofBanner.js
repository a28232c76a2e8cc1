import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import TextButton from "../../../components/TextButton.js";
import { getBusinessDate, shiftPeriod } from "../../../domain/businessDate.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import ProofStatusBanner from "../proofs/ProofStatusBanner.js";

const RESULT_DISPLAY_DAYS = 7;

/** Shows the member's last updated proof while it is under review, and its result for some days. */
export default function LatestProofBanner({ proof }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community, today } = useCommunity();
  const updateDate = getBusinessDate(proof.updatedAt, community.timeZone);
  if (proof.status !== "pending" && updateDate < shiftPeriod(today, -RESULT_DISPLAY_DAYS)) {
    return null;
  }

  return (
    <ProofStatusBanner
      proof={proof}
      action={
        <TextButton
          label={t("community.proofs.view")}
          onPress={() => navigation.navigate("CommunityProof", { proofId: proof.id })}
        />
      }
    />
  );
}
