import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { formatQuantity } from "../../domain/quantity.js";
import { formatUnitPrice, UNIT_TILES } from "./serviceDisplay.js";

export default function ServiceRow({ service, onPress }) {
  const { t } = useTranslation();
  const { id, name, unit, priceIdr, minimumQty, turnaroundHours, requiresIroning, archived } =
    service;
  const terms = [
    t("services.hours", { count: turnaroundHours }),
    minimumQty > 0 && t("services.minimum", { quantity: formatQuantity(minimumQty, unit) }),
    requiresIroning && t("services.ironed"),
  ];

  return (
    <ListCard>
      <ListRow
        leading={
          <IconTile
            icon={UNIT_TILES[unit].icon}
            tone={archived ? "neutral" : UNIT_TILES[unit].tone}
          />
        }
        title={name}
        subtitle={terms.filter(Boolean).join(" · ")}
        value={formatUnitPrice(priceIdr, unit)}
        valueTone={archived ? "secondary" : "primary"}
        onPress={onPress && (() => onPress(id))}
      />
    </ListCard>
  );
}
