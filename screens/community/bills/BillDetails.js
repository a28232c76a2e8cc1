import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../../components/Banner.js";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import OfflineBanner from "../../../components/OfflineBanner.js";
import { getBillBalance } from "../../../domain/community/bill.js";
import { formatReceiptNumber } from "../../../domain/community/duesReceipt.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { spacing } from "../../../theme/index.js";
import MemberRow from "../members/MemberRow.js";
import { joinDetails } from "../shared/joinDetails.js";

export default function BillDetails({ bill, account, onOpenRoute }) {
  const { t } = useTranslation();
  const { formatDate, formatPeriod } = useCommunityFormatters();

  return (
    <>
      <OfflineBanner />
      <Card style={styles.card}>
        <MemberRow member={account} />
        <DetailRow
          label={t("community.bills.dueDate")}
          value={formatPeriod(bill.dueDate, "date")}
        />
        <DetailRow label={t("community.bills.amount")} value={formatRupiah(bill.amountIdr)} />
        {bill.staffName && (
          <DetailRow label={t("community.bills.issuedBy")} value={bill.staffName} />
        )}
        <Divider isDashed />
        <DetailRow
          isTotal
          label={t("community.balance.label")}
          value={formatRupiah(getBillBalance(bill))}
          valueTone="primary"
        />
      </Card>
      {bill.isVoided && (
        <Banner
          tone="neutral"
          icon="close-circle-outline"
          title={t("community.voidBill.done")}
          message={joinDetails([
            bill.isDuplicate ? t("community.merge.duplicateBill") : bill.voidReason,
            bill.voidedByName,
          ])}
        />
      )}
      {bill.reissues.map(({ voidReason, staffName, reissuedAt }, index) => (
        <Banner
          key={index}
          tone="neutral"
          icon="refresh"
          title={joinDetails([
            t("community.reissue.reissuedOn", { date: formatDate(reissuedAt, "date") }),
            staffName,
          ])}
          message={t("community.reissue.voidReason", { reason: voidReason })}
        />
      ))}
      {bill.allocations.length > 0 && (
        <ListCard>
          {bill.allocations.map(({ paymentId, receiptNumber, amountIdr }) => (
            <ListRow
              key={paymentId}
              leading={<IconTile icon="receipt-outline" tone="success" />}
              title={
                receiptNumber === null
                  ? t("community.payments.opening")
                  : t("community.receipt.numbered", {
                      number: formatReceiptNumber(receiptNumber),
                    })
              }
              subtitle={formatRupiah(amountIdr)}
              onPress={() => onOpenRoute("CommunityReceipt", { paymentId })}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
