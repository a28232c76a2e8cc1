import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { PROOF_STATUS_STYLES } from "./proofDisplay.js";

export default function ProofStatusBanner({
  proof: { status, amountIdr, rejectionReason },
  action,
}) {
  const { t } = useTranslation();

  return (
    <Banner
      {...PROOF_STATUS_STYLES[status]}
      title={t(`community.proofs.results.${status}`, { amountIdr })}
      message={rejectionReason}
      action={action}
    />
  );
}
