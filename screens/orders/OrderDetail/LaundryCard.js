import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../../components/Banner.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import Divider from "../../../components/Divider.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { canEditOrder } from "../../../domain/orders/orderActions.js";
import { useSession } from "../../../hooks/useSession.js";
import { spacing } from "../../../theme/index.js";
import { formatFragrance } from "../../../utils/orderDisplay.js";
import OrderLineRow from "../OrderLineRow.js";
import BillSection from "./BillSection.js";

export default function LaundryCard({ order, payments }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff } = useSession();
  const { lines, pieceCount, fragrance, note } = order;
  const editAction = {
    label: t("common.edit"),
    onPress: () => navigation.navigate("OrderEdit", { orderId: order.id }),
  };
  const notes = [
    pieceCount !== null && t("orders.notes.pieces", { count: pieceCount }),
    fragrance && formatFragrance(t, fragrance),
    note,
  ].filter(Boolean);

  return (
    <Card>
      <SectionHeader
        title={t("orderDetail.laundry")}
        action={canEditOrder(staff, order) && editAction}
      />
      <Column style={styles.lines}>
        {lines.map((line) => (
          <OrderLineRow key={line.serviceId} line={line} />
        ))}
      </Column>
      {notes.length > 0 && (
        <Banner tone="neutral" icon="create-outline" message={notes.join(" · ")} />
      )}
      {lines.length > 0 && <Divider isDashed />}
      <BillSection order={order} payments={payments} />
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
