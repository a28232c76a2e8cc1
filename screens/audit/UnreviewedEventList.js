import { useTranslation } from "react-i18next";
import GroupedList from "../../components/GroupedList.js";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { useBlockTapsOnRowMove } from "../../hooks/useBlockTapsOnRowMove.js";
import { combineResults } from "../../hooks/useLiveData.js";
import PendingDropCard from "../cash/drops/PendingDropCard.js";
import { GROUP_STYLES } from "./auditDisplay.js";

function DiscountSummaryRow({ discounts: { data, hasMore }, onPress }) {
  const { t } = useTranslation();
  const count = data.length;
  const amountIdr = Math.max(...data.map((discount) => discount.amountIdr));

  return (
    <ListRow
      leading={<IconTile {...GROUP_STYLES.discount} />}
      title={
        hasMore
          ? t("auditReview.manyDiscounts", { count })
          : t("auditReview.discountCount", { count })
      }
      subtitle={!hasMore && t("auditReview.largest", { amountIdr })}
      onPress={onPress}
    />
  );
}

const DISCOUNT_SUMMARY = { id: "discountSummary", isMoney: false };

export default function UnreviewedEventList({
  review,
  header,
  emptyState,
  renderRow,
  onOpenDiscounts,
}) {
  const { t } = useTranslation();
  const { events, discounts, pendingDrops } = review;
  const result = combineResults({ events, discounts });
  const summaryRows = discounts.data?.length > 0 ? [DISCOUNT_SUMMARY] : [];
  useBlockTapsOnRowMove(pendingDrops.map(({ id }) => id));

  return (
    <GroupedList
      result={{ ...events, ...result, data: result.data && [...events.data, ...summaryRows] }}
      header={
        <>
          {header}
          {pendingDrops.map((cashDrop) => (
            <PendingDropCard key={cashDrop.id} cashDrop={cashDrop} />
          ))}
        </>
      }
      emptyState={pendingDrops.length === 0 && emptyState}
      getGroupTitle={({ isMoney }) =>
        isMoney ? t("auditReview.money") : t("auditReview.groups.other")
      }
      renderRow={(row) =>
        row === DISCOUNT_SUMMARY ? (
          <DiscountSummaryRow discounts={discounts} onPress={onOpenDiscounts} />
        ) : (
          renderRow(row)
        )
      }
    />
  );
}
