import { useTranslation } from "react-i18next";
import CheckboxIcon from "../../../components/CheckboxIcon.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import Text from "../../../components/Text.js";
import { getBillBalance, planAllocation } from "../../../domain/community/bill.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { BILL_KIND_TILES } from "../bills/billDisplay.js";

/**
 * Previews how `amountIdr` settles `openBills`. With `onToggle(billId)` it lists every open bill
 * with a checkbox; without, only the bills that receive money.
 */
export default function AllocationList({ amountIdr, openBills, chosenBillIds, onToggle }) {
  const { t } = useTranslation();
  const { formatBillTitle, formatDueDate } = useCommunityFormatters();
  const { allocations, surplusIdr } = planAllocation(amountIdr, openBills, chosenBillIds);
  const bills = onToggle ? openBills : allocations.map(({ bill }) => bill);

  function renderBill(bill) {
    const allocatedIdr = allocations.find((allocation) => allocation.bill === bill)?.amountIdr ?? 0;
    const remainingIdr = getBillBalance(bill) - allocatedIdr;
    const isChecked = chosenBillIds.includes(bill.id);
    const checkboxProps = onToggle && {
      role: "checkbox",
      "aria-checked": isChecked,
      leading: <CheckboxIcon isChecked={isChecked} />,
      onPress: () => onToggle(bill.id),
    };
    return (
      <ListRow
        key={bill.id}
        leading={<IconTile {...BILL_KIND_TILES[bill.kind]} />}
        title={formatBillTitle(bill)}
        subtitle={t("community.bills.dueOn", { date: formatDueDate(bill.dueDate) })}
        value={formatRupiah(allocatedIdr)}
        valueTone={allocatedIdr > 0 ? "default" : "secondary"}
        trailing={
          <Text variant="captionStrong" tone={remainingIdr > 0 ? "warning" : "success"}>
            {remainingIdr > 0
              ? t("community.balance.remaining", { amountIdr: remainingIdr })
              : t("community.payments.settles")}
          </Text>
        }
        {...checkboxProps}
      />
    );
  }

  return (
    <ListCard>
      {bills.map(renderBill)}
      {(surplusIdr > 0 || bills.length === 0) && (
        <ListRow
          leading={<IconTile icon="wallet-outline" tone="success" />}
          title={t("community.payments.surplus")}
          subtitle={t("community.payments.surplusHint")}
          value={formatRupiah(surplusIdr)}
          valueTone="success"
        />
      )}
    </ListCard>
  );
}
