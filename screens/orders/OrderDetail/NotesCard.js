import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { canAdvanceOrder } from "../../../domain/orders/orderActions.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";
import RackSheet from "../RackSheet.js";

export default function NotesCard({ order }) {
  const { t } = useTranslation();
  const { staff, getBranch } = useSession();
  const branch = getBranch(order.branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const [isRackOpen, setIsRackOpen] = useState(false);
  const { rackCode, pieceCount, fragrance, note } = order;

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-tray-stacked-outline" tone="aqua" />}
          title={rackCode ? t("orders.rack.named", { rackCode }) : t("orders.rack.unset")}
          subtitle={t("orders.branch", { name: branch.name })}
          onPress={canAdvanceOrder(staff, order) ? () => setIsRackOpen(true) : null}
        />
        <ListRow
          leading={<IconTile icon="time-outline" tone="success" />}
          title={t("orders.due.title")}
          subtitle={formatDate(order.dueAt, "weekdayDateTime")}
        />
        {pieceCount !== null && (
          <ListRow
            leading={<IconTile icon="layers-outline" />}
            title={t("orders.notes.pieceCount")}
            subtitle={t("orders.notes.pieces", { count: pieceCount })}
          />
        )}
        {fragrance !== "" && (
          <ListRow
            leading={<IconTile icon="flower-outline" tone="violet" />}
            title={t("orders.notes.fragrance")}
            subtitle={fragrance}
          />
        )}
        {note !== "" && (
          <ListRow
            leading={<IconTile icon="document-text-outline" tone="warning" />}
            title={t("common.note")}
            subtitle={note}
          />
        )}
      </ListCard>
      {isRackOpen && <RackSheet order={order} onClose={() => setIsRackOpen(false)} />}
    </>
  );
}
