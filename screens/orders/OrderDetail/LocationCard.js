import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { canAdvanceOrder } from "../../../domain/orders/orderActions.js";
import { useSession } from "../../../hooks/useSession.js";
import RackSheet from "../RackSheet.js";

export default function LocationCard({ order }) {
  const { t } = useTranslation();
  const { staff, getBranch } = useSession();
  const branch = getBranch(order.branchId);
  const [isRackOpen, setIsRackOpen] = useState(false);
  const { rackCode, status } = order;
  const canSetRack = canAdvanceOrder(staff, order);
  const isOnRack = Boolean(rackCode) && status !== "delivered";
  const branchText = t("orders.branch", { name: branch.name });

  if (!canSetRack && !isOnRack) {
    return (
      <ListCard>
        <ListRow leading={<IconTile icon="storefront-outline" tone="aqua" />} title={branchText} />
      </ListCard>
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-tray-stacked-outline" tone="aqua" />}
          title={rackCode ? t("orders.rack.named", { rackCode }) : t("orders.rack.unset")}
          subtitle={branchText}
          onPress={canSetRack ? () => setIsRackOpen(true) : null}
        />
      </ListCard>
      {isRackOpen && <RackSheet order={order} onClose={() => setIsRackOpen(false)} />}
    </>
  );
}
