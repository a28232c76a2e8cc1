import { useTranslation } from "react-i18next";
import StatusBadge from "../../../components/StatusBadge.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { PROOF_STATUS_STYLES } from "./proofDisplay.js";

export default function ProofStatusBadge({ status }) {
  const { t } = useTranslation();
  const context = useCommunity().isAdmin ? "admin" : "member";
  return (
    <StatusBadge
      tone={PROOF_STATUS_STYLES[status].tone}
      label={t(`community.proofs.statuses.${status}`, { context })}
    />
  );
}
