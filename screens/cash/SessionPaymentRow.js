import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import Text from "../../components/Text.js";
import { formatSignedRupiah } from "../../domain/money.js";
import { getSourceRoute } from "../prepaid/getSourceRoute.js";

function getTile({ kind, method }) {
  if (kind !== "payment") return { icon: "arrow-undo-outline", tone: "danger" };
  if (method === "cash") return { icon: "cash-outline", tone: "success" };
  return { icon: "card-outline", tone: "primary" };
}

export default function SessionPaymentRow({ payment, time }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, method, amountIdr, orderId, orderCode, customerName, reason } = payment;
  const tile = getTile(payment);
  const lines = [
    `${time} · ${orderCode}`,
    orderId === null && t(`prepaid.kinds.${payment.prepaidKind}`),
    kind !== "payment" && t(`cashLedger.reversals.${kind}`, { reason }),
  ];

  return (
    <ListRow
      leading={<IconTile {...tile} />}
      title={customerName}
      subtitle={lines.filter(Boolean).join("\n")}
      value={formatSignedRupiah(amountIdr)}
      valueTone={tile.tone}
      trailing={
        <Text variant="caption" tone="secondary">
          {t(`paymentMethods.${method}`)}
        </Text>
      }
      onPress={() => navigation.navigate(...getSourceRoute(payment))}
    />
  );
}
