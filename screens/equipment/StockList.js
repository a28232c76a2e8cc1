import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import IconTile from "../../components/IconTile.js";
import PaginatedList from "../../components/PaginatedList.js";
import Text from "../../components/Text.js";
import { formatStockQuantity } from "../../domain/equipment/stockQuantity.js";
import { useStockItems } from "../../hooks/equipment/useStock.js";
import { useSession } from "../../hooks/useSession.js";
import EquipmentCard from "./EquipmentCard.js";
import StockChangeSheet from "./StockChangeSheet.js";
import StockLevelBadge from "./StockLevelBadge.js";

function getItemTones({ archived, isLow }) {
  if (archived) return { tileTone: "neutral", quantityTone: "secondary" };
  if (isLow) return { tileTone: "danger", quantityTone: "danger" };
  return { tileTone: "violet", quantityTone: "default" };
}

export default function StockList({ archived = false, emptyState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useStockItems(useSession().selectedBranchId, archived);
  const [change, setChange] = useState(null);

  function renderItem({ item }) {
    const { tileTone, quantityTone } = getItemTones(item);
    return (
      <EquipmentCard
        record={item}
        leading={<IconTile icon="cube-outline" tone={tileTone} />}
        subtitle={t("stock.threshold", { quantity: formatStockQuantity(item.lowAt, item.unit) })}
        trailing={
          <Text variant="section" tone={quantityTone}>
            {formatStockQuantity(item.qty, item.unit)}
          </Text>
        }
        status={<StockLevelBadge item={item} />}
        actions={["receive", "use"].map((kind) => (
          <Button
            key={kind}
            variant="tonal"
            size="small"
            label={t(`stock.actions.${kind}`)}
            disabled={kind === "use" && item.qty === 0}
            onPress={() => setChange({ item, kind })}
          />
        ))}
        onPress={() => navigation.navigate("StockItemDetail", { itemId: item.id })}
      />
    );
  }

  return (
    <>
      <PaginatedList
        result={items}
        skeletonHeights={[128, 128, 128, 128]}
        emptyState={emptyState}
        renderItem={renderItem}
      />
      {change && (
        <StockChangeSheet
          item={items.data?.find(({ id }) => id === change.item.id) ?? change.item}
          kind={change.kind}
          onClose={() => setChange(null)}
        />
      )}
    </>
  );
}
