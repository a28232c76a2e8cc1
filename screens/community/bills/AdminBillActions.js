import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { isBillOpen } from "../../../domain/community/bill.js";
import { findPendingProof } from "../../../domain/community/memberStanding.js";
import MarkPaidAction from "./MarkPaidAction.js";
import ReissueBillSheet from "./ReissueBillSheet.js";
import VoidBillSheet from "./VoidBillSheet.js";

export default function AdminBillActions({ bill, account, onOpenRoute, onClose }) {
  const { t } = useTranslation();
  const [isVoiding, setIsVoiding] = useState(false);
  const [isReissuing, setIsReissuing] = useState(false);
  const isOpen = isBillOpen(bill);
  const proof = findPendingProof(account, bill.id);

  return (
    <>
      {isOpen && proof && (
        <Button
          label={t("community.proofs.reviewTitle")}
          onPress={() => onOpenRoute("CommunityProof", { proofId: proof.id })}
        />
      )}
      {isOpen && !proof && <MarkPaidAction bill={bill} onClose={onClose} />}
      <Row>
        {bill.isVoided ? (
          <Button
            fill
            icon="refresh"
            label={t("community.reissue.confirm")}
            onPress={() => setIsReissuing(true)}
          />
        ) : (
          <Button
            fill
            size="small"
            variant="dangerTonal"
            label={t("community.voidBill.confirm")}
            onPress={() => setIsVoiding(true)}
          />
        )}
        {isOpen && (
          <Button
            fill
            size="small"
            variant="tonal"
            label={t("community.bills.otherAmount")}
            onPress={() =>
              onOpenRoute("CommunityPaymentForm", { memberId: account.id, billId: bill.id })
            }
          />
        )}
      </Row>
      {isVoiding && <VoidBillSheet bill={bill} onClose={() => setIsVoiding(false)} />}
      {isReissuing && (
        <ReissueBillSheet bill={bill} account={account} onClose={() => setIsReissuing(false)} />
      )}
    </>
  );
}
