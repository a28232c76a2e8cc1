import { useState } from "react";
import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import Row from "../../components/Row.js";
import ShortcutGrid from "../../components/ShortcutGrid.js";
import Text from "../../components/Text.js";
import { formatStockQuantity } from "../../domain/equipment/stockQuantity.js";
import { useSession } from "../../hooks/useSession.js";
import { STOCK_CHANGE_STYLES } from "./equipmentDisplay.js";
import StockChangeSheet from "./StockChangeSheet.js";
import StockItemFormSheet from "./StockItemFormSheet.js";
import StockLevelBadge from "./StockLevelBadge.js";

export default function StockItemOverview({ item }) {
  const { t } = useTranslation();
  const branch = useSession().getBranch(item.branchId);
  const [changeKind, setChangeKind] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  const thresholdText = t("stock.threshold", {
    quantity: formatStockQuantity(item.lowAt, item.unit),
  });
  const shortcuts = [
    ...Object.entries(STOCK_CHANGE_STYLES).map(([kind, style]) => ({
      ...style,
      label: t(`stock.actions.${kind}`),
      onPress: () => setChangeKind(kind),
    })),
    {
      label: t("common.edit"),
      icon: "create-outline",
      tone: "violet",
      onPress: () => setIsEditing(true),
    },
  ];

  return (
    <>
      <HeroCard>
        <Column>
          <Text variant="section" tone="inverse">
            {item.name}
          </Text>
          <Text variant="display" tone="inverse">
            {formatStockQuantity(item.qty, item.unit)}
          </Text>
        </Column>
        <Row wrap>
          {!item.archived && <StockLevelBadge item={item} />}
          <Text variant="caption" tone="inverse">{`${branch.name} · ${thresholdText}`}</Text>
        </Row>
      </HeroCard>
      {!item.archived && <ShortcutGrid shortcuts={shortcuts} />}
      {changeKind && (
        <StockChangeSheet item={item} kind={changeKind} onClose={() => setChangeKind(null)} />
      )}
      {isEditing && <StockItemFormSheet item={item} onClose={() => setIsEditing(false)} />}
    </>
  );
}
