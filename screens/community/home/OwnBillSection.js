import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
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
      <ListCard>
        {bills.length === 0 && (
          <ListRow
            leading={<IconTile icon="calendar-outline" />}
            title={t("community.history.bills.emptyTitle")}
            subtitle={t("community.history.bills.emptyHint")}
          />
        )}
        {bills.map((bill) => (
          <BillRow key={bill.id} bill={bill} account={account} onPress={() => setBillId(bill.id)} />
        ))}
      </ListCard>
      {billId && (
        <BillSheet billId={billId} memberId={account.id} onClose={() => setBillId(null)} />
      )}
    </>
  );
}
