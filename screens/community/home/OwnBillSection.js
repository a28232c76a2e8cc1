import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptySection from "../../../components/EmptySection.js";
import ListCard from "../../../components/ListCard.js";
import SectionHeader from "../../../components/SectionHeader.js";
import BillRow from "../bills/BillRow.js";
import BillSheet from "../bills/BillSheet.js";

const MAX_ROW_COUNT = 6;

/** The member's open bills, oldest first, and then their latest closed ones. */
export default function OwnBillSection({ account, latestBills }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [billId, setBillId] = useState(null);
  const closedBills = latestBills.filter(
    (bill) => !account.openBills.some(({ id }) => id === bill.id),
  );
  const bills = [...account.openBills, ...closedBills].slice(0, MAX_ROW_COUNT);

  return (
    <>
      <SectionHeader
        title={t("community.home.ownBills")}
        action={{
          label: t("common.all"),
          onPress: () => navigation.navigate("CommunityMember", { memberId: account.id }),
        }}
      />
      {bills.length === 0 ? (
        <EmptySection
          illustration="calendar"
          title={t("community.history.bills.emptyTitle")}
          hint={t("community.history.bills.emptyHint")}
        />
      ) : (
        <ListCard>
          {bills.map((bill) => (
            <BillRow
              key={bill.id}
              bill={bill}
              account={account}
              onPress={() => setBillId(bill.id)}
            />
          ))}
        </ListCard>
      )}
      {billId && (
        <BillSheet billId={billId} memberId={account.id} onClose={() => setBillId(null)} />
      )}
    </>
  );
}
