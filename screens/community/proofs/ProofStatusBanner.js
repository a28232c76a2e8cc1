import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { PROOF_STATUS_STYLES } from "./proofDisplay.js";

export default function ProofStatusBanner({
  proof: { status, amountIdr, acceptedIdr, reason },
  action,
}) {
  const { t } = useTranslation();
  const isAmountChanged = status === "accepted" && acceptedIdr !== amountIdr;

  return (
    <Banner
      {...PROOF_STATUS_STYLES[status]}
      title={t(`community.proofs.results.${status}`, {
        amountIdr: status === "voided" ? acceptedIdr : amountIdr,
      })}
      message={
        isAmountChanged ? t("community.proofs.acceptedAmount", { amountIdr: acceptedIdr }) : reason
      }
      action={action}
    />
  );
}
