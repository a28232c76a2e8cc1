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
  const { rackCode } = order;

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-tray-stacked-outline" tone="aqua" />}
          title={rackCode ? t("orders.rack.named", { rackCode }) : t("orders.rack.unset")}
          subtitle={t("orders.branch", { name: branch.name })}
          onPress={canAdvanceOrder(staff, order) ? () => setIsRackOpen(true) : null}
        />
      </ListCard>
      {isRackOpen && <RackSheet order={order} onClose={() => setIsRackOpen(false)} />}
    </>
  );
}
