import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import RecallTransferButton from "./RecallTransferButton.js";
import ReceiveTransferButton from "./ReceiveTransferButton.js";
import { useTransferDescription } from "./useTransferDescription.js";

const ACTION_BUTTONS = { incoming: ReceiveTransferButton, outgoing: RecallTransferButton };

export default function TransferCard({ transfer, direction }) {
  const navigation = useNavigation();
  const { icon, tone, statusText, routeText, sentText, closedText } =
    useTransferDescription(transfer);
  const ActionButton = ACTION_BUTTONS[direction];

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={transfer.orderCode}
        subtitle={transfer.customerName}
        trailing={<StatusBadge tone={tone} label={statusText} />}
        onPress={() => navigation.navigate("OrderDetail", { orderId: transfer.orderId })}
      />
      <Row style={styles.footer}>
        <Column fill>
          <Text variant="label">{routeText}</Text>
          <Text variant="caption" tone="secondary">
            {closedText ?? sentText}
          </Text>
        </Column>
        {/* The list recycles cards, so the key keeps a button's state with its transfer. */}
        {transfer.status === "sent" && (
          <ActionButton key={transfer.id} variant="tonal" transfer={transfer} />
        )}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: 10 },
});
