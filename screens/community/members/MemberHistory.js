import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptySection from "../../../components/EmptySection.js";
import GroupedList from "../../../components/GroupedList.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import { useMemberHistory } from "../../../hooks/community/useCommunityRecords.js";
import BillRow from "../bills/BillRow.js";
import BillSheet from "../bills/BillSheet.js";
import DuesPaymentRow from "../payments/DuesPaymentRow.js";
import ProofHistoryRow from "../proofs/ProofHistoryRow.js";

const SECTION_ILLUSTRATIONS = { bills: "calendar", payments: "receipt", paymentProofs: "wallet" };

export default function MemberHistory({ account, header }) {
  const { t } = useTranslation();
  const [section, setSection] = useState("bills");
  const [billId, setBillId] = useState(null);
  const records = useMemberHistory(account.id, section);
  const sectionOptions = Object.keys(SECTION_ILLUSTRATIONS).map((value) => ({
    value,
    label: t(`community.history.${value}.label`),
  }));

  function renderRow(record) {
    if (section === "payments") return <DuesPaymentRow payment={record} />;
    if (section === "paymentProofs") return <ProofHistoryRow proof={record} />;
    return <BillRow bill={record} account={account} onPress={() => setBillId(record.id)} />;
  }

  return (
    <>
      <GroupedList
        result={records}
        header={
          <>
            {header}
            <SegmentedControl options={sectionOptions} value={section} onChange={setSection} />
          </>
        }
        emptyState={
          <EmptySection
            illustration={SECTION_ILLUSTRATIONS[section]}
            title={t(`community.history.${section}.emptyTitle`)}
            hint={t(`community.history.${section}.emptyHint`)}
          />
        }
        renderRow={renderRow}
      />
      {billId && (
        <BillSheet billId={billId} memberId={account.id} onClose={() => setBillId(null)} />
      )}
    </>
  );
}
