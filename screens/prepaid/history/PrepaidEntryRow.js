import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import Text from "../../../components/Text.js";
import { formatRupiah, formatSignedRupiah } from "../../../domain/money.js";
import { formatQuantity, formatSignedQuantity } from "../../../domain/quantity.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { getSourceRoute } from "../getSourceRoute.js";

const KIND_TILES = {
  topUp: { icon: "wallet-outline", tone: "success" },
  packageSale: { icon: "ticket-outline", tone: "violet" },
  opening: { icon: "flag-outline", tone: "neutral" },
  void: { icon: "close-circle-outline", tone: "danger" },
  use: { icon: "shirt-outline", tone: "primary" },
  return: { icon: "arrow-undo-outline", tone: "aqua" },
  payout: { icon: "cash-outline", tone: "warning" },
  adjustment: { icon: "create-outline", tone: "warning" },
  extension: { icon: "calendar-outline", tone: "aqua" },
  expiry: { icon: "hourglass-outline", tone: "neutral" },
};

function formatChange({ depositDeltaIdr, remainingDepositIdr, packageChange }) {
  if (!packageChange) {
    return {
      isIncrease: depositDeltaIdr > 0,
      change: formatSignedRupiah(depositDeltaIdr),
      balance: formatRupiah(remainingDepositIdr),
    };
  }
  const { unit, qtyDelta, remainingQty } = packageChange;
  return {
    isIncrease: qtyDelta > 0,
    change: qtyDelta !== 0 && formatSignedQuantity(qtyDelta, unit),
    balance: formatQuantity(remainingQty, unit),
  };
}

export default function PrepaidEntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { id, kind, code, orderId, orderCode, packageName, voidedEntryId, createdAt } = entry;
  const { isIncrease, change, balance } = formatChange(entry);
  // A package always expires at midnight.
  const time = kind !== "expiry" && formatDate(createdAt, "time");
  const reference = [code ?? orderCode, time].filter(Boolean).join(" · ");
  const route = getSourceRoute({ orderId, prepaidEntryId: voidedEntryId ?? id });

  return (
    <ListRow
      leading={<IconTile {...KIND_TILES[kind]} />}
      title={t(`prepaid.kinds.${kind === "expiry" && isIncrease ? "expiryReversal" : kind}`)}
      subtitle={[packageName, reference].filter(Boolean).join("\n")}
      value={change}
      valueTone={isIncrease ? "success" : "default"}
      trailing={
        <Text variant="caption" tone="secondary">
          {t("prepaid.history.balance", { balance })}
        </Text>
      }
      onPress={() => navigation.navigate(...route)}
    />
  );
}
