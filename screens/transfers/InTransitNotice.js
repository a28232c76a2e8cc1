import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Row from "../../components/Row.js";
import { canActInBranch } from "../../domain/roles.js";
import { useSession } from "../../hooks/useSession.js";
import RecallTransferButton from "./RecallTransferButton.js";
import ReceiveTransferButton from "./ReceiveTransferButton.js";

export default function InTransitNotice({ transfer }) {
  const { t } = useTranslation();
  const { staff, getBranch } = useSession();
  const canRecall = canActInBranch(staff, transfer.fromBranchId);
  const canReceive = canActInBranch(staff, transfer.toBranchId);

  return (
    <>
      <Banner
        tone="violet"
        icon="paper-plane-outline"
        title={t("transfers.inTransitTitle", { branch: getBranch(transfer.toBranchId).name })}
        message={t("transfers.sendHint")}
      />
      {(canRecall || canReceive) && (
        <Row>
          {canRecall && <RecallTransferButton fill icon="arrow-undo-outline" transfer={transfer} />}
          {canReceive && <ReceiveTransferButton fill icon="checkmark" transfer={transfer} />}
        </Row>
      )}
    </>
  );
}
