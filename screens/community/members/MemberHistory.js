import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../../components/ChipGroup.js";
import EmptySection from "../../../components/EmptySection.js";
import GroupedList from "../../../components/GroupedList.js";
import { useMemberHistory } from "../../../hooks/community/useCommunityRecords.js";
import BillRow from "../bills/BillRow.js";
import BillSheet from "../bills/BillSheet.js";
import DuesPaymentRow from "../payments/DuesPaymentRow.js";
import ProofHistoryRow from "../proofs/ProofHistoryRow.js";

const SECTION_ICONS = {
  bills: "calendar-outline",
  payments: "receipt-outline",
  paymentProofs: "image-outline",
};

export default function MemberHistory({ account, header }) {
  const { t } = useTranslation();
  const [section, setSection] = useState("bills");
  const [billId, setBillId] = useState(null);
  const records = useMemberHistory(account.id, section);
  const sectionOptions = Object.keys(SECTION_ICONS).map((value) => ({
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
            <ChipGroup
              layout="fill"
              options={sectionOptions}
              value={section}
              onChange={setSection}
            />
          </>
        }
        emptyState={
          <EmptySection
            icon={SECTION_ICONS[section]}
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
