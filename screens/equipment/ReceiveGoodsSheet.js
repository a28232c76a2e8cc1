import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import EmptySection from "../../components/EmptySection.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import QueryView from "../../components/QueryView.js";
import Sheet from "../../components/Sheet.js";
import TextButton from "../../components/TextButton.js";
import {
  formatStockDecimal,
  formatStockQuantity,
  isMeasuredUnit,
} from "../../domain/equipment/stockQuantity.js";
import { useEquipmentRecord } from "../../hooks/equipment/useEquipment.js";
import { useStockItems } from "../../hooks/equipment/useStock.js";
import { useSession } from "../../hooks/useSession.js";
import ReceiveStockSheet from "./ReceiveStockSheet.js";
import StockItemFormSheet from "./StockItemFormSheet.js";

/**
 * Receives purchased `goods`, `{ name, qty, costIdr, note, purchaseId }`, into a stock item that
 * the user chooses or creates. `onSaved` receives the result of receiveStock.
 */
export default function ReceiveGoodsSheet({
  goods: { name, qty, costIdr, note, purchaseId },
  onSaved,
  onClose,
}) {
  const { t } = useTranslation();
  const { selectedBranchId, getBranch } = useSession();
  const items = useStockItems(selectedBranchId);
  const [isAdding, setIsAdding] = useState(false);
  const [itemId, setItemId] = useState(null);
  const { data: item } = useEquipmentRecord(itemId && { collection: "stockItems", id: itemId });

  return (
    <Sheet
      title={t("stock.chooseItem")}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon="add"
          label={t("stock.addNew")}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <Banner icon="cube-outline" title={`${qty} × ${name}`} message={t("stock.chooseItemHint")} />
      <QueryView
        result={items}
        emptyState={
          <EmptySection
            illustration="supplies"
            title={t("stock.emptyTitle")}
            hint={t("stock.emptyHint")}
          />
        }
      >
        {(records) => (
          <ListCard>
            {records.map((record) => (
              <ListRow
                key={record.id}
                title={record.name}
                subtitle={getBranch(record.branchId).name}
                value={formatStockQuantity(record.qty, record.unit)}
                onPress={() => setItemId(record.id)}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      {items.hasMore && <TextButton label={t("stock.moreItems")} onPress={items.loadMore} />}
      {isAdding && (
        <StockItemFormSheet
          receivedName={name}
          onSaved={setItemId}
          onClose={() => setIsAdding(false)}
        />
      )}
      {item && !isAdding && (
        <ReceiveStockSheet
          item={item}
          purchaseId={purchaseId}
          // A count of packages says nothing about the litres or kilograms in them.
          initialValues={{
            qty: isMeasuredUnit(item.unit) ? "" : formatStockDecimal(qty),
            costIdr,
            note,
          }}
          onSaved={onSaved}
          onClose={() => setItemId(null)}
        />
      )}
    </Sheet>
  );
}
